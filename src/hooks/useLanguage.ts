import {useTranslation} from 'react-i18next';
import type {Language} from '../types/dependencies';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'zh' ? 'zh' : 'en';
}
