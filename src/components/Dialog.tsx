import type {JSX, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../constants/colors';
import {radii, spacing} from '../constants/spacing';
import {Button, type ButtonProps} from './Button';
import {Notice} from './Notice';
import {Text} from './Text';
import {IsInSheetContext} from './TextInput';
import {useCanPresentModal} from './useCanPresentModal';

const FADE_DURATION_MS = 120;

interface DialogProps {
  title: string;
  message?: string;
  error?: string;
  /** Shown after Cancel. Without any, the only button is Close. */
  actions?: ButtonProps[];
  closeLabel?: string;
  onClose(): void;
  /** Prevents closing, while a request is under way. */
  isLocked?: boolean;
  children?: ReactNode;
}

/** A centered confirmation that is open while it is mounted. */
export function Dialog({
  title,
  message,
  error,
  actions = [],
  closeLabel,
  onClose,
  isLocked = false,
  children,
}: DialogProps): JSX.Element | null {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top + spacing.lg,
    marginRight: insets.right + spacing.lg,
    marginBottom: insets.bottom + spacing.lg,
    marginLeft: insets.left + spacing.lg,
  };
  const canPresent = useCanPresentModal();
  if (!canPresent) {
    return null;
  }
  return (
    <Modal
      isVisible
      statusBarTranslucent
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={FADE_DURATION_MS}
      backdropTransitionInTiming={FADE_DURATION_MS}
      backdropColor={colors.text}
      backdropOpacity={0.5}
      style={margins}
      onBackButtonPress={() => !isLocked && onClose()}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.card}
          contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message !== undefined && <Text color="textMuted">{message}</Text>}
          <IsInSheetContext value={false}>{children}</IsInSheetContext>
          {error !== undefined && <Notice tone="danger" message={error} />}
          <View style={styles.actions}>
            <Button
              label={
                closeLabel ??
                t(actions.length > 0 ? 'common.cancel' : 'common.close')
              }
              disabled={isLocked}
              onPress={onClose}
              style={styles.action}
            />
            {actions.map(action => (
              <Button
                key={action.label}
                variant="primary"
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 460,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: {gap: spacing.md, padding: spacing.xl},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  action: {flexGrow: 1, minWidth: 112},
});
