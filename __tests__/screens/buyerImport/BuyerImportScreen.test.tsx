import {fireEvent, screen} from '@testing-library/react-native';
import {MAX_IMPORT_BYTE_COUNT} from '../../../src/constants/limits';
import {renderApp} from '../../../test/renderApp';

test('a file over the size limit is refused without an upload', async () => {
  const {device} = await renderApp();
  const file = {
    name: 'buyers.xlsx',
    byteCount: MAX_IMPORT_BYTE_COUNT + 1,
    appendTo: jest.fn(),
  };
  device.files.pickSpreadsheet.mockResolvedValue(file);
  fireEvent.press(screen.getByRole('tab', {name: 'Buyers'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Import buyers'}));

  fireEvent.press(await screen.findByRole('button', {name: 'Choose a file'}));

  expect(await screen.findByText(/is over 5 MB/)).toBeOnTheScreen();
  expect(file.appendTo).not.toHaveBeenCalled();
});
