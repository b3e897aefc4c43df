import {
  addGrossField,
  applyKeyToWeighing,
  buildWeighing,
  createWeighingDraft,
  findWeighingError,
  focusWeighingField,
} from '../../src/ledger/weighingDraft';
import {buildDraftLine} from '../../test/draftFactories';

function typeKeys(draft, keys) {
  return [...keys].reduce(applyKeyToWeighing, draft);
}

function typeGrossWeights(grossWeights) {
  return grossWeights.reduce(
    (draft, grossWeight) => addGrossField(typeKeys(draft, grossWeight)),
    createWeighingDraft(buildDraftLine({quantityText: ''}), '3'),
  );
}

test('each weighing counts as one package with the remembered tare', () => {
  const grossWeights = ['52.5', '51', '53.5'];

  expect(buildWeighing(typeGrossWeights(grossWeights))).toEqual({
    grossWeights,
    packageCount: 3,
    tarePerPackage: '3',
  });
});

test('a typed package count replaces the number of weighings', () => {
  const draft = focusWeighingField(typeGrossWeights(['480']), 'packageCount');

  expect(buildWeighing(typeKeys(draft, '12')).packageCount).toBe(12);
});

test('reopening a weighed line continues with a further weighing', () => {
  const weighing = {
    grossWeights: ['52.5'],
    packageCount: 1,
    tarePerPackage: '2',
  };

  const draft = typeKeys(
    createWeighingDraft(buildDraftLine({weighing}), '3'),
    '51',
  );

  expect(buildWeighing(draft)).toEqual({
    grossWeights: ['52.5', '51'],
    packageCount: 2,
    tarePerPackage: '2',
  });
});

test('no field is added after the 50th weighing', () => {
  expect(typeGrossWeights(Array(50).fill('9')).grossTexts).toHaveLength(50);
});

test.each([
  ['gross_required', []],
  ['tare_too_large', ['3']],
  ['net_too_large', ['999999', '999999']],
])('the error %s is found', (expectedCode, grossWeights) => {
  expect(findWeighingError(buildWeighing(typeGrossWeights(grossWeights)))).toBe(
    expectedCode,
  );
});
