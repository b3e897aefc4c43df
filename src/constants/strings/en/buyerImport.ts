export const buyerImport = {};
