import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Notice} from '../../../components/Notice';
import {spacing} from '../../../constants/spacing';

interface DismissibleNoticeProps {
  message: string | undefined;
  children: JSX.Element;
}

/** Shows `message` instead of `children` until it is closed, where there is no height for both. */
export function DismissibleNotice({
  message,
  children,
}: DismissibleNoticeProps): JSX.Element {
  const {t} = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  if (!message || isDismissed) {
    return children;
  }
  return (
    <Notice
      isBanner
      tone="warning"
      message={message}
      action={{
        label: t('common.close'),
        icon: 'close',
        isIconOnly: true,
        variant: 'muted',
        onPress: () => setIsDismissed(true),
      }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: {paddingLeft: spacing.md, paddingRight: 0},
});
