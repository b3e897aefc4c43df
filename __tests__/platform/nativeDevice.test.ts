import {setDeviceLanguages} from '../../test/nativeModules';
import {nativeDevice} from '../../src/platform/nativeDevice';

test.each([
  [['zh', 'en'], 'zh'],
  [['en', 'zh'], 'en'],
  [['fr', 'en'], 'en'],
  [['ug'], 'zh'],
])('device languages %j select %s', (languageCodes, expected) => {
  setDeviceLanguages(languageCodes);

  expect(nativeDevice.getLanguage()).toBe(expected);
});
