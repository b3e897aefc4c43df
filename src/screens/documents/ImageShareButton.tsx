import {useRef, useState, type JSX, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {showToast} from '../../components/Toast';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {useAppServices} from '../../hooks/useServices';

/** The recipient reads the image on a phone, whichever device shares it. */
const IMAGE_WIDTH = 440;

interface ImageShareButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Without the extension. */
  fileName: string;
  /** The content of the image, mounted off screen for the duration of the capture. */
  children: ReactNode;
}

export function ImageShareButton({
  fileName,
  children,
  ...buttonProps
}: ImageShareButtonProps): JSX.Element {
  const {t} = useTranslation();
  const {files} = useAppServices().dependencies;
  const imageRef = useRef<View>(null);
  const [status, setStatus] = useState<'idle' | 'mounting' | 'sharing'>('idle');

  async function shareImage(): Promise<void> {
    setStatus('sharing');
    try {
      // The layout event can precede the creation of the native views.
      await new Promise(requestAnimationFrame);
      await files.shareViewImage(imageRef, fileName);
    } catch {
      showToast(t('documents.shareFailed'), 'error');
    }
    setStatus('idle');
  }

  return (
    <>
      <Button
        {...buttonProps}
        isLoading={status !== 'idle'}
        onPress={() => setStatus('mounting')}
      />
      {status !== 'idle' && (
        <View aria-hidden style={styles.offscreen}>
          <View
            ref={imageRef}
            collapsable={false}
            onLayout={status === 'mounting' ? shareImage : undefined}
            style={styles.image}>
            {children}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offscreen: {position: 'absolute', bottom: 0, left: -4 * IMAGE_WIDTH},
  image: {
    width: IMAGE_WIDTH,
    padding: spacing.xl,
    backgroundColor: colors.surface,
  },
});
