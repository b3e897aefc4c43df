import {fireEventAsync, screen} from '@testing-library/react-native';
import {FAKE_PRINTER_TARGET} from '../../../test/FakePrinter';
import {renderApp} from '../../../test/renderApp';
import {Account} from '../../../test/server/Account';

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', {name}));
}

async function openPrinterSettings(options = {}) {
  const {device} = await renderApp(options);
  await pressButton('No printer');
  return device;
}

test('a print with a denied permission links to the system settings', async () => {
  const device = await openPrinterSettings();
  await pressButton('Find a Bluetooth printer');
  await fireEventAsync.press(await screen.findByText(FAKE_PRINTER_TARGET.name));
  await screen.findByRole('button', {name: 'Printer connected'});
  device.printer.connectionError = 'bluetooth_denied';

  await pressButton('Test print');
  await screen.findByRole('button', {name: 'Print failed'});
  await pressButton('Open settings');

  expect(device.dependencies.device.openSystemSettings).toHaveBeenCalled();
});

test('a typed IP address is contacted on port 9100', async () => {
  const device = await openPrinterSettings();
  const connect = jest.spyOn(device.printer, 'connect');
  await pressButton('Add a network printer');

  await fireEventAsync.changeText(
    await screen.findByLabelText('IP address'),
    '192.0.2.8',
  );
  await pressButton('Use this printer');
  await screen.findByRole('button', {name: 'Printer connected'});

  expect(connect.mock.lastCall[0]).toMatchObject({
    transport: 'tcp',
    address: '192.0.2.8:9100',
  });
});

test('the preview shows the header as it is typed', async () => {
  await openPrinterSettings();
  await pressButton('Edit');

  await fireEventAsync.changeText(
    await screen.findByLabelText('Header text'),
    'Stall A18',
  );

  expect(
    await screen.findByLabelText(/Green Valley Produce\s+Stall A18/),
  ).toBeOnTheScreen();
});

test('a clerk cannot edit the header and footer', async () => {
  const owner = await Account.createOwner();

  await openPrinterSettings({account: await owner.addMember()});

  expect(await screen.findByRole('button', {name: 'Edit'})).toBeDisabled();
});
