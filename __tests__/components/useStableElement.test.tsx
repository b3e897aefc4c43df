import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {useStableElement} from '../../src/components/useStableElement';

const Frame = jest.fn(({children}) => children);

function FramedText({text}) {
  const content = useStableElement(<Text>{text}</Text>);
  return <Frame>{content}</Frame>;
}

beforeEach(() => {
  Frame.mockClear();
  render(<FramedText text="1" />);
  screen.rerender(<FramedText text="12" />);
});

test('the latest element is shown', () => {
  expect(screen.getByText('12')).toBeOnTheScreen();
});

test('the component around the element renders once', () => {
  expect(Frame).toHaveBeenCalledTimes(1);
});
