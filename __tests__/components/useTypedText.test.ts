import {act, renderHook} from '@testing-library/react-native';
import {useTypedText} from '../../src/components/useTypedText';

function typeTexts(...texts) {
  const hook = renderHook(useTypedText, {initialProps: ''});
  texts.forEach(text => act(() => hook.result.current.setTypedText(text)));
  return hook;
}

test('typed text shows before the value has caught up', () => {
  expect(typeTexts('w').result.current.text).toBe('w');
});

test('a late value does not undo later keys', () => {
  const {result, rerender} = typeTexts('w', 'wa');

  rerender('w');

  expect(result.current.text).toBe('wa');
});

test('a value that was not typed replaces the text', () => {
  const {result, rerender} = typeTexts('w');

  rerender('Spoiled');

  expect(result.current.text).toBe('Spoiled');
});
