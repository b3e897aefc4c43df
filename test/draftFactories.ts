import type {ProductPrice} from '../src/api/generated';
import {createDraft, createLine} from '../src/ledger/saleDraft';
import type {DraftLine, SaleDraft} from '../src/types/saleDraft';

/** Tomatoes at ¥2.80 a jin, unless `fields` say otherwise. */
export function buildProductPrice(
  fields?: Partial<ProductPrice>,
): ProductPrice {
  return {
    product: 'Tomatoes',
    unit: 'jin',
    unitPrice: 280,
    tarePerPackage: null,
    saleId: 'sale-1',
    soldAt: '2027-01-07T20:00:00Z',
    ...fields,
  };
}

/** Ten jin of tomatoes for ¥28.00, unless `fields` say otherwise. */
export function buildDraftLine(fields?: Partial<DraftLine>): DraftLine {
  return {...createLine(buildProductPrice()), quantityText: '10', ...fields};
}

export function buildDraft(fields?: Partial<SaleDraft>): SaleDraft {
  return {...createDraft(), buyerId: 'buyer-a', ...fields};
}
