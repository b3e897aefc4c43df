import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Linking} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getUniqueId} from 'react-native-device-info';
import {findBestLanguageTag} from 'react-native-localize';
import type {Device} from '../types/dependencies';

export const nativeDevice: Device = {
  getDeviceId: getUniqueId,
  getLanguage: () => findBestLanguageTag(['zh', 'en'])?.languageTag ?? 'zh',
  getTime: Date.now,
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  hideSplashScreen() {
    BootSplash.hide({fade: true});
  },
  openSystemSettings() {
    Linking.openSettings();
  },
};
