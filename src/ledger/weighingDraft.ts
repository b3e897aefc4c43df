import type {Weighing} from '../api/generated';
import {
  MAX_QUANTITY_THOUSANDTHS,
  MAX_WEIGHING_COUNT,
} from '../constants/limits';
import type {DraftLine} from '../types/saleDraft';
import {
  applyKeypadKey,
  NUMBER_PATTERNS,
  type KeypadKey,
} from '../utils/keypadInput';
import {
  calculateWeights,
  formatQuantity,
  normalizeQuantity,
  parseQuantity,
} from './quantity';

/** A number is an index into `grossTexts`. */
export type WeighingFocus = number | 'packageCount' | 'tare';

/** The gross and tare form of one line. */
interface WeighingDraft {
  grossTexts: string[];
  /** If null, there is one package per weighing. */
  packageCountText: string | null;
  tareText: string;
  focus: WeighingFocus;
  isSelected: boolean;
}

type WeighingErrorCode = 'gross_required' | 'tare_too_large' | 'net_too_large';

export function createWeighingDraft(
  line: DraftLine,
  lastTare: string | null,
): WeighingDraft {
  const {weighing} = line;
  const hasOwnCount =
    weighing !== null && weighing.packageCount !== weighing.grossWeights.length;
  const draft: WeighingDraft = {
    grossTexts: weighing?.grossWeights ?? [line.quantityText],
    packageCountText: hasOwnCount ? String(weighing.packageCount) : null,
    tareText: weighing?.tarePerPackage ?? lastTare ?? '',
    focus: 0,
    isSelected: true,
  };
  return weighing ? addGrossField(draft) : draft;
}

export function focusWeighingField(
  draft: WeighingDraft,
  focus: WeighingFocus,
): WeighingDraft {
  return {...draft, focus, isSelected: true};
}

/** Drops the cleared weighings and focuses a new one, or the package count at the limit. */
export function addGrossField(draft: WeighingDraft): WeighingDraft {
  const grossTexts = draft.grossTexts.filter(text => text !== '');
  return grossTexts.length >= MAX_WEIGHING_COUNT
    ? focusWeighingField(draft, 'packageCount')
    : focusWeighingField(
        {...draft, grossTexts: [...grossTexts, '']},
        grossTexts.length,
      );
}

export function applyKeyToWeighing(
  draft: WeighingDraft,
  key: KeypadKey,
): WeighingDraft {
  const {focus, isSelected} = draft;
  const editText = (text: string, pattern = NUMBER_PATTERNS.quantity): string =>
    applyKeypadKey({text, isSelected}, key, pattern);
  const typedDraft = {...draft, isSelected: false};
  switch (focus) {
    case 'packageCount':
      return {
        ...typedDraft,
        packageCountText: editText(
          draft.packageCountText ?? '',
          NUMBER_PATTERNS.count,
        ),
      };
    case 'tare':
      return {...typedDraft, tareText: editText(draft.tareText)};
    default:
      return {
        ...typedDraft,
        grossTexts: draft.grossTexts.map((text, index) =>
          index === focus ? editText(text) : text,
        ),
      };
  }
}

export function buildWeighing(draft: WeighingDraft): Weighing {
  const grossWeights = draft.grossTexts
    .map(parseQuantity)
    .filter(weight => weight > 0)
    .map(formatQuantity);
  return {
    grossWeights,
    packageCount: Number(draft.packageCountText ?? grossWeights.length),
    tarePerPackage: normalizeQuantity(draft.tareText),
  };
}

export function findWeighingError(
  weighing: Weighing,
): WeighingErrorCode | undefined {
  const {gross, net} = calculateWeights(weighing);
  if (gross === 0) {
    return 'gross_required';
  }
  if (net <= 0) {
    return 'tare_too_large';
  }
  return net > MAX_QUANTITY_THOUSANDTHS ? 'net_too_large' : undefined;
}
