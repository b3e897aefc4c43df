import type {JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../constants/colors';
import {radii} from '../constants/spacing';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type AvatarProps = {name: string} | {icon: IconName};

/** A circle with an icon or the first character of a name. */
export function Avatar(props: AvatarProps): JSX.Element {
  return (
    <View aria-hidden style={styles.circle}>
      {'icon' in props ? (
        <Icon name={props.icon} color="brand" />
      ) : (
        <Text variant="rowTitle" color="brand">
          {[...props.name][0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brandTint,
  },
});
