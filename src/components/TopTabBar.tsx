import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {JSX} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors} from '../constants/colors';
import {sizes, spacing} from '../constants/spacing';
import {useLayout} from '../hooks/useLayout';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** The `tabBar` of a navigator with `tabBarPosition: 'top'`. Each tab shows its `title`. */
export function renderTopTabBar(props: BottomTabBarProps): JSX.Element {
  return <TopTabBar {...props} />;
}

function TopTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): JSX.Element {
  const {isPhone} = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={
                descriptors[route.key]?.options.tabBarAccessibilityLabel
              }
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={[
                styles.tab,
                isPhone && styles.phoneTab,
                isSelected && styles.selectedTab,
              ]}>
              <Text
                variant={isSelected ? 'bodyBold' : 'body'}
                color={isSelected ? 'brand' : 'textMuted'}>
                {descriptors[route.key]?.options.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: {flexGrow: 1},
  tabs: {flexGrow: 1, flexDirection: 'row', paddingHorizontal: spacing.xs},
  tab: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    borderBottomWidth: 3,
    borderColor: colors.transparent,
  },
  phoneTab: {flexGrow: 1, paddingHorizontal: 6},
  selectedTab: {borderColor: colors.accent},
});
