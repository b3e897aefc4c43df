import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type JSX,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../constants/colors';
import {radii, spacing} from '../constants/spacing';
import {useLayout} from '../hooks/useLayout';
import {Button} from './Button';
import {DiscardChangesDialog} from './DiscardChangesDialog';
import {Text} from './Text';
import {IsInSheetContext} from './TextInput';
import {useStableElement} from './useStableElement';

const ANIMATION_CONFIG = {duration: 160};
const FULL_HEIGHT_SNAP_POINTS = ['92%'];

interface SheetProps {
  title: string;
  onClose(): void;
  /** Shown between the title and the close button. */
  headerAccessory?: ReactNode;
  maxWidth?: number;
  /** A full-height sheet has no padding and does not scroll, so it can hold a list. */
  isFullHeight?: boolean;
  /** Prevents closing, while a request is under way. */
  isLocked?: boolean;
  /** Asks before closing, so that typed text is not lost. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Only its close button and the Android back
 * button close it, so a stray tap or swipe discards nothing.
 */
export function Sheet({
  title,
  onClose,
  headerAccessory,
  maxWidth = 560,
  isFullHeight = false,
  isLocked = false,
  hasUnsavedChanges = false,
  children,
}: SheetProps): JSX.Element {
  const {t} = useTranslation();
  const {width, isPhone} = useLayout();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges) {
      setIsConfirmingClose(true);
    } else {
      onClose();
    }
  }

  const handleBackPress = useEffectEvent(() => {
    if (!isLocked) {
      requestClose();
    }
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    return () => {
      subscription.remove();
      // BottomSheetModal leaves its portal on screen if it unmounts before it starts to open.
      modal?.dismiss();
    };
  }, []);

  const sidePadding = isPhone || isFullHeight ? spacing.lg : spacing.xl;
  const bodyStyle = isFullHeight
    ? [styles.fill, {paddingBottom: insets.bottom}]
    : [
        styles.body,
        {
          paddingHorizontal: sidePadding,
          paddingBottom: Math.max(insets.bottom + spacing.sm, sidePadding),
        },
      ];
  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={isFullHeight && styles.fill}>
      <View style={[styles.header, {paddingLeft: sidePadding}]}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          style={styles.fill}>
          {title}
        </Text>
        {headerAccessory}
        <Button
          label={t('common.close')}
          icon="close"
          isIconOnly
          variant="muted"
          disabled={isLocked}
          onPress={requestClose}
        />
      </View>
      <View style={bodyStyle}>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </View>
      {isConfirmingClose && (
        <DiscardChangesDialog
          onDiscard={onClose}
          onKeepEditing={() => setIsConfirmingClose(false)}
        />
      )}
    </View>
  );
  // The library's components are slow to render, and a keypad tap changes only the content.
  const stableContent = useStableElement(content);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={null}
      enableContentPanningGesture={false}
      enablePanDownToClose={false}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top}
      style={{marginHorizontal: Math.max(0, (width - maxWidth) / 2)}}>
      {isFullHeight ? (
        stableContent
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {stableContent}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function Backdrop({style, ...props}: BottomSheetBackdropProps): JSX.Element {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      style={[style, styles.backdrop]}
    />
  );
}

function Background({style}: BottomSheetBackgroundProps): JSX.Element {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  backdrop: {backgroundColor: colors.text},
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingRight: spacing.sm,
  },
  body: {gap: spacing.md},
  fill: {flex: 1},
});
