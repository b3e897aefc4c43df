import {useState, type JSX, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

/**
 * Unmounts its FlashList while a hidden screen has no size. The list would measure rows of
 * height 0 there, and then render all of them at once when the screen is shown again.
 */
export function ListFrame({children}: {children: ReactNode}): JSX.Element {
  const [hasSize, setHasSize] = useState(true);
  return (
    <View
      style={styles.frame}
      onLayout={({nativeEvent}) => setHasSize(nativeEvent.layout.width > 0)}>
      {hasSize && children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
});
