// Amounts are fen and lengths count code points, as on the server.
export const MAX_AMOUNT = 999_999_999;
export const MAX_WRITE_OFF = 1_000;
export const MAX_QUANTITY_THOUSANDTHS = 999_999_999;
export const MAX_SALE_LINE_COUNT = 200;
export const MAX_WEIGHING_COUNT = 50;
export const MAX_NAME_LENGTH = 40;
export const MAX_UNIT_LENGTH = 10;
export const MAX_NOTE_LENGTH = 200;
export const MAX_BUYER_PRICE_COUNT = 24;
export const MAX_BUSINESS_PRICE_COUNT = 500;
export const MAX_BATCH_PRINT_COUNT = 50;
export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;

export const REQUEST_TIMEOUT_MS = 10_000;
/** Timeout of a snapshot, an export or an import. */
export const LARGE_TRANSFER_TIMEOUT_MS = 180_000;

/** iOS presents nothing while a modal is being dismissed, and an unmounted modal sends no event. */
export const MODAL_DISMISSAL_MS = 150;
