import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {useEffect, useState, type JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../components/Avatar';
import {Logo} from '../components/Logo';
import {Text} from '../components/Text';
import {colors} from '../constants/colors';
import {sizes, spacing} from '../constants/spacing';
import {useLayout} from '../hooks/useLayout';
import {useCurrentMember, useLedger} from '../hooks/useLedger';
import {SectionBarItem} from './SectionBarItem';
import type {SectionTabsParamList} from './types';

/** The tabs reappear where Save was, so they ignore a late second tap for this long. */
const TAP_GUARD_MS = 600;

export function renderSectionBar(props: BottomTabBarProps): JSX.Element {
  return <SectionBar {...props} />;
}

/** A rail on a landscape tablet; otherwise bottom tabs. */
function SectionBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): JSX.Element | null {
  const {isLandscape, isPhone} = useLayout();
  const member = useCurrentMember();
  const reviewCount = useLedger(view => view.pendingReviewItems.size);

  const selectedRoute = state.routes[state.index];
  const screenName =
    selectedRoute && getFocusedRouteNameFromRoute(selectedRoute);
  const isHidden =
    isPhone && (screenName === 'SaleForm' || screenName === 'SaleCorrection');
  const [ignoresTaps, setIgnoresTaps] = useState(false);
  if (isHidden && !ignoresTaps) {
    setIgnoresTaps(true);
  }
  useEffect(() => {
    if (isHidden || !ignoresTaps) {
      return undefined;
    }
    const timer = setTimeout(() => setIgnoresTaps(false), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isHidden, ignoresTaps]);

  const items = state.routes.map((route, index) => (
    <SectionBarItem
      key={route.key}
      section={route.name as keyof SectionTabsParamList}
      isSelected={index === state.index}
      badgeCount={
        route.name === 'settings' && member?.role === 'owner' ? reviewCount : 0
      }
      onPress={() => {
        // The event makes the selected section's stack return to its first screen.
        navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        navigation.navigate(route.name);
      }}
    />
  ));

  if (isLandscape) {
    const railInsets = {
      width: sizes.rail + insets.left,
      paddingTop: insets.top + spacing.sm,
      paddingLeft: insets.left,
      paddingBottom: insets.bottom + spacing.md,
    };
    return (
      <View style={[styles.rail, railInsets]}>
        <Logo size={40} />
        <View role="tablist" style={styles.railItems}>
          {items}
        </View>
        <Avatar name={member?.displayName ?? ''} />
        <Text
          variant="caption"
          color="onBrandMuted"
          numberOfLines={1}
          style={styles.memberName}>
          {member?.displayName}
        </Text>
      </View>
    );
  }

  if (isHidden) {
    return <View style={[styles.bottomInset, {height: insets.bottom}]} />;
  }
  return (
    <View
      role="tablist"
      style={[
        styles.bottomBar,
        ignoresTaps && styles.inert,
        {paddingBottom: insets.bottom},
      ]}>
      {items}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {alignItems: 'center', backgroundColor: colors.brandDark},
  railItems: {
    flex: 1,
    alignSelf: 'stretch',
    gap: 6,
    paddingTop: spacing.lg,
    paddingHorizontal: 3,
  },
  memberName: {marginTop: spacing.xs, paddingHorizontal: spacing.xs},
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  inert: {pointerEvents: 'none'},
  bottomInset: {backgroundColor: colors.background},
});
