import {useState, type JSX, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../src/components/Button';
import {Text} from '../../src/components/Text';
import {Touchable} from '../../src/components/Touchable';
import {colors} from '../../src/constants/colors';
import {radii, spacing} from '../../src/constants/spacing';

/** A tab at the top edge that opens a side panel of development controls. */
export function DevPanel({children}: {children: ReactNode}): JSX.Element {
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Touchable
        aria-label="Open dev panel"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={[styles.tab, {top: insets.top}]}>
        <Text variant="captionBold" style={styles.tabLabel}>
          DEV
        </Text>
      </Touchable>
    );
  }
  return (
    <View
      role="region"
      aria-label="Dev panel"
      style={[
        styles.panel,
        {paddingTop: insets.top, paddingBottom: insets.bottom},
      ]}>
      <View style={styles.header}>
        <Text variant="title">Dev panel</Text>
        <Button
          label="Close dev panel"
          icon="close"
          isIconOnly
          variant="muted"
          onPress={() => setIsOpen(false)}
        />
      </View>
      <ScrollView contentContainerStyle={styles.sections}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
    backgroundColor: colors.accent,
  },
  tabLabel: {fontSize: 11, lineHeight: 15},
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 440,
    maxWidth: '100%',
    backgroundColor: colors.background,
    boxShadow: `0 0 24px ${colors.shadow}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  sections: {gap: spacing.md, padding: spacing.md, paddingTop: 0},
});
