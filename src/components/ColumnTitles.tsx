import type {JSX} from 'react';
import {View, type ViewStyle} from 'react-native';
import {Text} from './Text';

interface Column {
  label: string;
  /** The style of the column's cells, so that the title lines up with them. */
  style: ViewStyle;
  isHidden?: boolean;
}

/** The cells of a table's header row. */
export function ColumnTitles({columns}: {columns: Column[]}): JSX.Element[] {
  return columns
    .filter(column => !column.isHidden)
    .map(({label, style}) => (
      <View key={label} style={style}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </View>
    ));
}
