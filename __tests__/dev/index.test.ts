jest.mock('../../dev/createDevApp', () => ({createDevApp: jest.fn()}));

test.each([
  ['an Android emulator', '10.0.2.2'],
  ['a simulator or a USB device', 'localhost'],
  ['an iPad on the LAN', '192.168.1.20'],
])('%s uses the dev server on the host of Metro', (_device, host) => {
  jest.resetModules();
  require('../../test/nativeModules');
  require('react-native').NativeModules.SourceCode.getConstants = () => ({
    scriptURL: `http://${host}:8081/dev/index.bundle?dev=true`,
  });

  require('../../dev/index');

  expect(require('../../dev/createDevApp').createDevApp).toHaveBeenCalledWith(
    expect.objectContaining({apiBaseUrl: `http://${host}:8000`}),
  );
});
