import {act, renderHook} from '@testing-library/react-native';
import {useCanPresentModal} from '../../src/components/useCanPresentModal';
import {MODAL_DISMISSAL_MS} from '../../src/constants/limits';

jest.useFakeTimers();

test('a modal waits for the dismissal of the one that it replaces', () => {
  renderHook(useCanPresentModal).unmount();

  const {result} = renderHook(useCanPresentModal);

  expect(result.current).toBe(false);
  act(() => jest.advanceTimersByTime(MODAL_DISMISSAL_MS));
  expect(result.current).toBe(true);
});
