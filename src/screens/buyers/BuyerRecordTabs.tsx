import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useMemo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {renderTopTabBar} from '../../components/TopTabBar';
import {useReport} from '../../hooks/useReport';
import type {BuyerAccount} from '../../types/ledger';
import {RecordList} from '../common/RecordList';
import {ReportList} from '../common/ReportList';

const HISTORY_TABS = ['paid', 'repayments', 'deposits', 'corrections'] as const;

type HistoryTab = (typeof HISTORY_TABS)[number];

const Tabs =
  createBottomTabNavigator<Record<'unpaid' | HistoryTab, undefined>>();

/** The selected tab stays when `buyer` changes. Unpaid sales are cached, so that tab works offline. */
export function BuyerRecordTabs({buyer}: {buyer: BuyerAccount}): JSX.Element {
  const {t} = useTranslation();
  return (
    <Tabs.Navigator
      tabBar={renderTopTabBar}
      backBehavior="none"
      screenOptions={{headerShown: false, tabBarPosition: 'top'}}>
      <Tabs.Screen
        name="unpaid"
        options={{
          title: t('buyers.tabs.unpaid', {count: buyer.openSales.length}),
        }}>
        {() => (
          <RecordList
            key={buyer.id}
            items={buyer.openSales}
            hasBuyer={false}
            hasOutstanding
            emptyState={
              <EmptyState
                icon="check-circle-outline"
                tone="success"
                title={t('buyers.emptyTabs.unpaid')}
              />
            }
          />
        )}
      </Tabs.Screen>
      {HISTORY_TABS.map(tab => (
        <Tabs.Screen
          key={tab}
          name={tab}
          options={{title: t(`buyers.tabs.${tab}`)}}>
          {() => <HistoryList key={buyer.id} tab={tab} buyerId={buyer.id} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

interface HistoryListProps {
  tab: HistoryTab;
  buyerId: string;
}

function HistoryList({tab, buyerId}: HistoryListProps): JSX.Element {
  const {t} = useTranslation();
  const filters = useMemo(() => ({buyer: buyerId}), [buyerId]);
  const report = useReport(tab, filters);
  return (
    <ReportList
      report={report}
      hasBuyer={false}
      hasOutstanding={false}
      emptyTitle={t(`buyers.emptyTabs.${tab}`)}
    />
  );
}
