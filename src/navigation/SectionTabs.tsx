import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {JSX} from 'react';
import {useLayout} from '../hooks/useLayout';
import {renderSectionBar} from './SectionBar';
import {SectionStack} from './SectionStack';
import type {SectionTabsParamList} from './types';

const Tabs = createBottomTabNavigator<SectionTabsParamList>();

export function SectionTabs(): JSX.Element {
  const {isLandscape} = useLayout();
  return (
    <Tabs.Navigator
      tabBar={renderSectionBar}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarPosition: isLandscape ? 'left' : 'bottom',
      }}>
      <Tabs.Screen name="checkout">
        {() => <SectionStack rootName="Checkout" />}
      </Tabs.Screen>
      <Tabs.Screen name="buyers">
        {() => <SectionStack rootName="Buyers" />}
      </Tabs.Screen>
      <Tabs.Screen name="truckloads">
        {() => <SectionStack rootName="Truckloads" />}
      </Tabs.Screen>
      <Tabs.Screen name="reports">
        {() => <SectionStack rootName="Reports" />}
      </Tabs.Screen>
      <Tabs.Screen name="settings">
        {() => <SectionStack rootName="Settings" />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
