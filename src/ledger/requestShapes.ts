import type {ReviewEntryType} from '../api/generated';

type Predicate = (value: unknown) => boolean;

const isString: Predicate = value => typeof value === 'string';

const isUnsignedInteger: Predicate = value =>
  Number.isSafeInteger(value) && Number(value) >= 0;

function matchOptional(predicate: Predicate): Predicate {
  return value => value === undefined || value === null || predicate(value);
}

function matchOneOf(...options: unknown[]): Predicate {
  return value => options.includes(value);
}

function matchArray(predicate: Predicate): Predicate {
  return value => Array.isArray(value) && value.every(predicate);
}

function matchObject(fields: Record<string, Predicate>): Predicate {
  return value =>
    typeof value === 'object' &&
    value !== null &&
    Object.entries(fields).every(([name, predicate]) =>
      predicate(Reflect.get(value, name)),
    );
}

const RECORD_FIELDS = {
  deviceId: isString,
  note: matchOptional(isString),
  createdAt: matchOptional(isString),
  provisionalNo: matchOptional(isString),
};

const isSaleLine = matchObject({
  product: isString,
  qty: isString,
  unit: isString,
  unitPrice: isUnsignedInteger,
  weighing: matchOptional(
    matchObject({
      grossWeights: matchArray(isString),
      packageCount: isUnsignedInteger,
      tarePerPackage: isString,
    }),
  ),
});

const PREDICATES_BY_TYPE: Record<ReviewEntryType, Predicate> = {
  sale: matchObject({
    ...RECORD_FIELDS,
    buyerId: matchOptional(isString),
    truckloadId: matchOptional(isString),
    lines: matchArray(isSaleLine),
    total: isUnsignedInteger,
    paidNow: isUnsignedInteger,
    paymentMethod: matchOptional(matchOneOf('cash', 'transfer')),
    depositUsed: isUnsignedInteger,
  }),
  repayment: matchObject({
    ...RECORD_FIELDS,
    buyerId: isString,
    received: isUnsignedInteger,
    method: matchOneOf('cash', 'transfer', 'deposit'),
    maxWriteOff: matchOptional(isUnsignedInteger),
  }),
  deposit: matchObject({
    ...RECORD_FIELDS,
    buyerId: isString,
    amount: isUnsignedInteger,
    method: matchOneOf('cash', 'transfer'),
  }),
  buyer: matchObject({
    name: isString,
    phone: matchOptional(isString),
    note: matchOptional(isString),
  }),
  truckload: matchObject({
    plate: isString,
    supplier: isString,
    arrivedOn: isString,
    commissionBasisPoints: matchOptional(isUnsignedInteger),
  }),
  settlement_line: matchObject({
    truckloadId: isString,
    label: isString,
    amount: Number.isSafeInteger,
  }),
};

/** Checks field types only. A value beyond a limit passes, so that a form can correct it. */
export function hasRequestShape(
  type: ReviewEntryType,
  request: unknown,
): request is object {
  // A newer server can send a type that this version has no predicate for.
  return type in PREDICATES_BY_TYPE && PREDICATES_BY_TYPE[type](request);
}
