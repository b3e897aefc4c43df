import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  SegmentedControl,
  type Segment,
} from '../../components/SegmentedControl';
import {showToast} from '../../components/Toast';
import {describeError} from '../../hooks/useErrorMessage';
import {useLanguage} from '../../hooks/useLanguage';
import {useAppServices} from '../../hooks/useServices';
import type {Language} from '../../types/dependencies';

// Each language is named in its own words, so that its speakers can find it.
const LANGUAGES: Segment<Language>[] = [
  {value: 'zh', label: '中文'},
  {value: 'en', label: 'English'},
];

export function LanguageSwitch(): JSX.Element {
  const {t} = useTranslation();
  const {changeLanguage} = useAppServices();
  return (
    <SegmentedControl
      label={t('common.language')}
      segments={LANGUAGES}
      value={useLanguage()}
      onChange={language =>
        changeLanguage(language).catch(error =>
          showToast(describeError(error, t), 'error'),
        )
      }
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: {width: 176},
});
