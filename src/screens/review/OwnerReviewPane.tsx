import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SegmentedControl} from '../../components/SegmentedControl';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {useLedger} from '../../hooks/useLedger';
import {DecisionList} from './DecisionList';
import {PendingReviewList} from './PendingReviewList';

type ReviewTab = 'pending' | 'decided';

export function OwnerReviewPane(): JSX.Element {
  const {t} = useTranslation();
  const [tab, setTab] = useState<ReviewTab>('pending');
  const pendingCount = useLedger(view => view.pendingReviewItems.size);
  const countSuffix = pendingCount > 0 ? ` ${pendingCount}` : '';
  return (
    <>
      <View style={styles.bar}>
        <SegmentedControl<ReviewTab>
          label={t('terms.status')}
          segments={[
            {value: 'pending', label: t('review.pendingTab') + countSuffix},
            {value: 'decided', label: t('review.decidedTab')},
          ]}
          value={tab}
          onChange={setTab}
          style={styles.tabs}
        />
      </View>
      {tab === 'pending' ? <PendingReviewList /> : <DecisionList />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: {width: '100%', maxWidth: 400},
});
