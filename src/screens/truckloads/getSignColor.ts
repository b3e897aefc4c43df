import type {ColorName} from '../../constants/colors';

export function getSignColor(fen: number): ColorName {
  if (fen === 0) {
    return 'text';
  }
  return fen < 0 ? 'danger' : 'success';
}
