export const truckloads = {};
