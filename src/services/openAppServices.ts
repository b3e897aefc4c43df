import type {i18n as I18n} from 'i18next';
import {JsonStorage} from '../storage/JsonStorage';
import {storageKeys} from '../storage/keys';
import type {AppDependencies, Language} from '../types/dependencies';
import {AuthService} from './auth/AuthService';

/** Services that live as long as the app. */
export interface AppServices {
  dependencies: AppDependencies;
  storage: JsonStorage;
  deviceId: string;
  auth: AuthService;
  i18n: I18n;
  changeLanguage(language: Language): Promise<void>;
}

export async function openAppServices(
  dependencies: AppDependencies,
  i18n: I18n,
): Promise<AppServices> {
  const storage = await JsonStorage.open(dependencies.storage);
  const [deviceId, auth, savedLanguage] = await Promise.all([
    dependencies.device.getDeviceId(),
    AuthService.open(dependencies, storage),
    storage.read<Language>(storageKeys.language),
  ]);
  if (savedLanguage) {
    await i18n.changeLanguage(savedLanguage);
  }
  return {
    dependencies,
    storage,
    deviceId,
    auth,
    i18n,
    async changeLanguage(language) {
      await i18n.changeLanguage(language);
      await storage.write({[storageKeys.language]: language});
    },
  };
}
