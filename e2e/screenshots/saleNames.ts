export const BUYER_NAMES = {en: 'Corner Shop', zh: '王姐水果店'};
export const PRODUCTS = {en: 'Fuji apples', zh: '红富士'};
export const UNITS = {en: 'jin', zh: '斤'};
