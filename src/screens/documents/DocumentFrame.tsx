import type {JSX, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Notice} from '../../components/Notice';
import {colors} from '../../constants/colors';
import {radii, sizes, spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import {StaleDataBanner} from '../common/StaleDataBanner';

interface DocumentFrameProps {
  /** The error of a failed reload. */
  error: unknown;
  onRetry(): void;
  /** The number of this device's entries that the document lacks. */
  unsyncedCount: number;
  actions: ReactNode;
  /** The scrolling content of the paper. */
  children: ReactNode;
}

/** A sheet of paper between its notices and its actions. On a phone it fills the screen. */
export function DocumentFrame({
  error,
  onRetry,
  unsyncedCount,
  actions,
  children,
}: DocumentFrameProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  return (
    <>
      {unsyncedCount > 0 ? (
        <Notice
          isBanner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('documents.unsynced', {count: unsyncedCount})}
        />
      ) : (
        <StaleDataBanner
          error={error}
          offlineMessage={t('documents.offline')}
          onRetry={onRetry}
        />
      )}
      <View style={[styles.paper, !isPhone && styles.tabletPaper]}>
        {children}
      </View>
      {actions}
    </>
  );
}

const styles = StyleSheet.create({
  paper: {flex: 1, backgroundColor: colors.surface},
  tabletPaper: {
    width: '100%',
    maxWidth: sizes.contentColumn,
    alignSelf: 'center',
    overflow: 'hidden',
    marginTop: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
});
