import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import {LanguageSwitch} from '../common/LanguageSwitch';
import {BrandPanel} from './BrandPanel';
import {CodeForm} from './CodeForm';
import {ContactForm} from './ContactForm';

export function SignInScreen(): JSX.Element {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const insets = useSafeAreaInsets();
  const [contact, setContact] = useState('');
  const [codeStep, setCodeStep] = useState<{resendSeconds?: number} | null>(
    null,
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingTop: insets.top}]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.panels,
          isLandscape && styles.sideBySide,
        ]}>
        <BrandPanel />
        <View
          role="form"
          aria-label={t('signIn.title')}
          style={[
            styles.formPanel,
            isLandscape && styles.half,
            {paddingBottom: insets.bottom + spacing.xl},
          ]}>
          <View style={styles.form}>
            {codeStep ? (
              <CodeForm
                contact={contact.trim()}
                initialResendSeconds={codeStep.resendSeconds}
                onChangeContact={() => setCodeStep(null)}
              />
            ) : (
              <ContactForm
                contact={contact}
                onContactChange={setContact}
                onEnterCode={resendSeconds => setCodeStep({resendSeconds})}
              />
            )}
          </View>
          <LanguageSwitch />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.brand},
  panels: {flexGrow: 1},
  sideBySide: {flexDirection: 'row'},
  formPanel: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    backgroundColor: colors.surface,
  },
  half: {flexBasis: 0},
  form: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
