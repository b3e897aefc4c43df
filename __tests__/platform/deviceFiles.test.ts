import {nativeModules} from '../../test/nativeModules';
import {writeFile} from '@dr.pogodin/react-native-fs';
import {deviceFiles} from '../../src/platform/deviceFiles';

const {RNDocumentPicker, RNShare, RNViewShot} = nativeModules;
const FILE = {
  name: '王姐 #1.csv',
  mimeType: 'text/csv',
  bytes: Uint8Array.of(1, 2, 255).buffer,
};

beforeEach(() => {
  jest.clearAllMocks();
  RNShare.open.mockResolvedValue({success: true});
  RNDocumentPicker.pick.mockResolvedValue([
    {uri: 'content://picked', name: '客户.xlsx', size: 2048},
  ]);
  RNDocumentPicker.keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/copy'},
  ]);
});

test('a picked file has its name and size', async () => {
  expect(await deviceFiles.pickSpreadsheet()).toMatchObject({
    name: '客户.xlsx',
    byteCount: 2048,
  });
});

test('a picked file is uploaded from its local copy', async () => {
  const form = {append: jest.fn()};
  const file = await deviceFiles.pickSpreadsheet();

  file.appendTo(form, 'file');

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///cache/copy',
    name: 'spreadsheet',
    type: 'application/octet-stream',
  });
});

test('a cancelled picker resolves with null', async () => {
  RNDocumentPicker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await deviceFiles.pickSpreadsheet()).toBeNull();
});

test('a file that cannot be copied is an error', async () => {
  RNDocumentPicker.keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'No space left'},
  ]);

  await expect(deviceFiles.pickSpreadsheet()).rejects.toThrow('No space left');
});

test('a shared file is written to the cache', async () => {
  await deviceFiles.shareFile(FILE);

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/shared/王姐 #1.csv',
    'AQL/',
    'base64',
  );
});

test('the share sheet receives a percent-encoded file URL', async () => {
  await deviceFiles.shareFile(FILE);

  expect(RNShare.open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///cache/shared/%E7%8E%8B%E5%A7%90%20%231.csv'],
    type: 'text/csv',
  });
});

test.each([
  ['shareFile', FILE],
  ['shareText', '欠款 ¥256.00'],
])('%s resolves when the user cancels', async (methodName, content) => {
  RNShare.open.mockResolvedValue({success: false});

  await expect(deviceFiles[methodName](content)).resolves.toBeUndefined();
});

test('a view is shared as a named PNG', async () => {
  const viewTag = 42;
  RNViewShot.captureRef.mockResolvedValue('iVBORw==');

  await deviceFiles.shareViewImage({current: viewTag}, '对账单');

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/shared/对账单.png',
    'iVBORw==',
    'base64',
  );
});
