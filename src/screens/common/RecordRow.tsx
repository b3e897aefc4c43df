import {useNavigation} from '@react-navigation/native';
import {memo, type JSX} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../constants/colors';
import {sizes, spacing} from '../../constants/spacing';
import type {SectionNavigation} from '../../navigation/types';
import {formatReceiptNo} from '../../utils/recordText';
import {StackedRecordCells, TableRecordCells} from './RecordCells';
import {CHECKBOX_WIDTH, type RecordColumns} from './recordColumns';
import type {RecordListItem} from './recordRowData';

interface RecordRowProps extends RecordColumns {
  item: RecordListItem;
  isChecked?: boolean;
  /** Adds a checkbox. */
  onToggle?(item: RecordListItem): void;
}

/** One record in a list. Tapping it opens Record Detail. */
export const RecordRow = memo(function RecordRowView({
  item,
  isChecked = false,
  onToggle,
  ...columns
}: RecordRowProps): JSX.Element {
  const navigation = useNavigation<SectionNavigation>();
  const Cells = columns.isTable ? TableRecordCells : StackedRecordCells;
  return (
    <View style={[styles.row, isChecked && styles.checkedRow]}>
      {onToggle && (
        <Touchable
          role="checkbox"
          aria-label={formatReceiptNo(item)}
          aria-checked={isChecked}
          onPress={() => onToggle(item)}
          style={styles.checkbox}>
          <Icon
            name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={24}
            color={isChecked ? 'brand' : 'textMuted'}
          />
        </Touchable>
      )}
      <Touchable
        onPress={() => navigation.push('RecordDetail', {recordId: item.id})}
        style={[styles.cells, !onToggle && styles.indented]}
        pressedStyle={styles.pressed}>
        <Cells item={item} {...columns} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  checkedRow: {backgroundColor: colors.accentTint},
  pressed: {backgroundColor: colors.brandTint},
  checkbox: {
    width: CHECKBOX_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indented: {paddingLeft: spacing.lg},
  cells: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.lg,
  },
});
