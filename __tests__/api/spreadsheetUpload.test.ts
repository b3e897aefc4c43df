const NATIVE_FILE = {
  uri: 'content://files/1',
  name: 'buyers.csv',
  type: 'text/csv',
};

/** Uploads through the real axios adapter, and resolves with what reaches XMLHttpRequest. */
function captureUpload() {
  return new Promise(resolve => {
    const headers = {};
    global.FormData = jest.requireActual(
      'react-native/Libraries/Network/FormData',
    ).default;
    global.XMLHttpRequest = jest.fn(() => ({
      open: jest.fn(),
      setRequestHeader: (name, value) => (headers[name.toLowerCase()] = value),
      send: body => resolve({headers, body}),
    }));
    // axios reads both globals when it is imported.
    jest.resetModules();
    const {getAdapter} = require('axios');
    const {createApi} = require('../../src/api/client');
    const {buildUploadOptions} = require('../../src/api/spreadsheetUpload');
    const api = createApi({baseUrl: '/api', httpAdapter: getAdapter('xhr')});
    api.previewImport(
      buildUploadOptions({
        appendTo: (form, fieldName) => form.append(fieldName, NATIVE_FILE),
      }),
    );
  });
}

test("an upload keeps React Native's file object as a file part", async () => {
  const {body} = await captureUpload();

  expect(body.getParts()).toMatchObject([{fieldName: 'file', ...NATIVE_FILE}]);
});

test('an upload leaves Content-Type to the platform', async () => {
  const {headers} = await captureUpload();

  expect(Object.keys(headers)).toEqual(['accept']);
});
