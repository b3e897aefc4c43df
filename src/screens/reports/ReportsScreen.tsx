import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {renderTopTabBar} from '../../components/TopTabBar';
import {colors} from '../../constants/colors';
import {useLayout} from '../../hooks/useLayout';
import type {DateSelection} from '../../utils/dateRanges';
import {BusinessScreen} from '../common/BusinessScreen';
import {DailySummaryPane} from '../dailySummary/DailySummaryPane';
import {EMPTY_CRITERIA, LIST_TABS, type ListTab} from './reportCriteria';
import {ReportPane} from './ReportPane';

type ReportTabsParamList = Record<ListTab | 'dailySummary', undefined>;

const Tabs = createBottomTabNavigator<ReportTabsParamList>();

export function ReportsScreen(): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const [criteria, setCriteria] = useState(EMPTY_CRITERIA);
  const [dates, setDates] = useState<DateSelection>('today');
  // Unpaid Sales has its own range, so that choosing a day elsewhere hides no old debt.
  const [unpaidDates, setUnpaidDates] = useState<DateSelection>('all');

  function buildTabOptions(
    tab: keyof ReportTabsParamList,
    title: string,
  ): BottomTabNavigationOptions {
    return {
      title: isPhone ? t(`reports.shortTabs.${tab}`) : title,
      tabBarAccessibilityLabel: title,
    };
  }

  return (
    <BusinessScreen title={t('common.sections.reports')}>
      <Tabs.Navigator
        tabBar={renderTopTabBar}
        backBehavior="none"
        screenOptions={{
          headerShown: false,
          tabBarPosition: 'top',
          sceneStyle: {backgroundColor: colors.background},
        }}>
        {LIST_TABS.map(tab => (
          <Tabs.Screen
            key={tab}
            name={tab}
            options={buildTabOptions(tab, t(`reports.tabs.${tab}`))}>
            {() => (
              <ReportPane
                tab={tab}
                dates={tab === 'unpaid' ? unpaidDates : dates}
                criteria={criteria}
                onDatesChange={tab === 'unpaid' ? setUnpaidDates : setDates}
                onCriteriaChange={setCriteria}
              />
            )}
          </Tabs.Screen>
        ))}
        <Tabs.Screen
          name="dailySummary"
          component={DailySummaryPane}
          options={buildTabOptions('dailySummary', t('dailySummary.title'))}
        />
      </Tabs.Navigator>
    </BusinessScreen>
  );
}
