import type {BuyerIdMappings} from '../types/queue';
import type {DraftLine, DraftMethod, SaleDraft} from '../types/saleDraft';
import {generateClientId} from '../utils/ids';
import {formatMoneyInput} from './money';

export interface ProductChoice {
  product: string;
  unit: string;
  /** Null for a product that has not been sold in this unit. */
  unitPrice: number | null;
}

export function createDraft(): SaleDraft {
  return {
    clientId: generateClientId(),
    truckloadId: null,
    lines: [],
    totalText: '',
    method: 'credit',
    tenderedText: null,
    usesDeposit: true,
    maxDepositUsed: null,
    note: '',
  };
}

export function createLine({
  product,
  unit,
  unitPrice,
}: ProductChoice): DraftLine {
  return {
    id: generateClientId(),
    product,
    unit,
    quantityText: '',
    priceText: unitPrice === null ? '' : formatMoneyInput(unitPrice),
    weighing: null,
  };
}

/** True if discarding `draft` would lose something that was typed. */
export function hasContent(draft: SaleDraft): boolean {
  return draft.lines.length > 0 || draft.totalText !== '' || draft.note !== '';
}

export function assignBuyer(
  draft: SaleDraft,
  buyerId: string | null,
): SaleDraft {
  if (buyerId === draft.buyerId) {
    return draft;
  }
  const hasDefaultPayment =
    draft.method === getDefaultMethod(draft.buyerId) &&
    draft.tenderedText === null;
  return {
    ...draft,
    buyerId,
    method: hasDefaultPayment ? getDefaultMethod(buyerId) : draft.method,
    usesDeposit: true,
    maxDepositUsed: null,
  };
}

function getDefaultMethod(buyerId: SaleDraft['buyerId']): DraftMethod {
  return buyerId === null ? 'cash' : 'credit';
}

/** A switch between cash and transfer keeps a typed amount; any other choice resets it. */
export function assignMethod(draft: SaleDraft, method: DraftMethod): SaleDraft {
  const keepsAmount = method !== 'credit' && method !== draft.method;
  return {
    ...draft,
    method,
    tenderedText: keepsAmount ? draft.tenderedText : null,
  };
}

/** A typed total was agreed for the previous lines, so it is reset. */
export function replaceLines(draft: SaleDraft, lines: DraftLine[]): SaleDraft {
  return {...draft, lines, totalText: ''};
}

export function findLine(
  draft: SaleDraft,
  lineId: string | undefined,
): DraftLine | undefined {
  return draft.lines.find(line => line.id === lineId);
}

export function updateLine(
  draft: SaleDraft,
  lineId: string,
  changes: Partial<DraftLine>,
): SaleDraft {
  return replaceLines(
    draft,
    draft.lines.map(line =>
      line.id === lineId ? {...line, ...changes} : line,
    ),
  );
}

/** Points `target` at the existing buyer if its own buyer turned out to be a duplicate. */
export function remapBuyerId<Target extends Pick<SaleDraft, 'buyerId'>>(
  target: Target,
  mappings: BuyerIdMappings,
): Target {
  const buyerId = target.buyerId && mappings[target.buyerId];
  return buyerId ? {...target, buyerId} : target;
}
