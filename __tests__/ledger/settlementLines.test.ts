import {
  calculateLinesTotal,
  isCostLabel,
  STANDARD_LABELS,
} from '../../src/ledger/settlementLines';
import {
  buildSettlementLine,
  buildTruckload,
} from '../../test/documentFactories';

test('every standard label but adjustment is a cost', () => {
  expect(STANDARD_LABELS.filter(label => !isCostLabel(label))).toEqual([
    'adjustment',
  ]);
});

test('the lines total includes the calculated commission', () => {
  const truckload = buildTruckload({
    salesTotal: 3_690_000,
    commissionBasisPoints: 600,
    lines: [
      buildSettlementLine('freight', -280_000),
      buildSettlementLine('adjustment', 5_000),
    ],
  });

  expect(calculateLinesTotal(truckload)).toBe(-496_400);
});
