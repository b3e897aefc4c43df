import {FlashList} from '@shopify/flash-list';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../constants/spacing';
import {Card} from './Card';
import {EmptyState} from './EmptyState';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {SearchField} from './SearchField';
import {Sheet} from './Sheet';

export interface PickerOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
}

interface PickerSheetProps<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  value: Value;
  /** Adds a search field and a virtualized list. The caller filters `options`. */
  search?: {
    placeholder: string;
    value: string;
    onChangeText(text: string): void;
  };
  /** Called near the end of the virtualized list. */
  onEndReached?(): void;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Chooses one option, then closes. */
export function PickerSheet<Value extends string | number | null>({
  title,
  options,
  value,
  search,
  onEndReached,
  onSelect,
  onClose,
}: PickerSheetProps<Value>): JSX.Element {
  const {t} = useTranslation();

  function renderOption(option: PickerOption<Value>): JSX.Element {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={option.value ?? ''}
        title={option.title}
        subtitle={option.subtitle}
        isSelected={isSelected}
        trailing={isSelected && <Icon name="check" color="brand" />}
        onPress={() => {
          onSelect(option.value);
          onClose();
        }}
      />
    );
  }

  if (!search) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Card>{options.map(renderOption)}</Card>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <SearchField {...search} frameStyle={styles.search} />
      <FlashList
        data={options}
        onEndReached={onEndReached}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => renderOption(item)}
        ListEmptyComponent={
          <EmptyState icon="magnify" title={t('common.noMatches')} />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
});
