import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, renderApp, WINDOW_SIZES} from '../../test/renderApp';

jest.useFakeTimers();

test("the phone's tabs ignore a tap that follows Save", async () => {
  await renderApp({windowSize: WINDOW_SIZES.phone});
  await pressButton(/Walk-in/);
  await pressButton('5');
  await pressButton('Save');

  fireEvent.press(await screen.findByRole('tab', {name: 'Reports'}));

  expect(screen.getByRole('tab', {name: 'Checkout'})).toBeSelected();
});
