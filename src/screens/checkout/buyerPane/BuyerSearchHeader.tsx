import {memo, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {SearchField} from '../../../components/SearchField';
import {Text} from '../../../components/Text';
import {spacing} from '../../../constants/spacing';

interface BuyerSearchHeaderProps {
  query: string;
  isNarrow: boolean;
  onQueryChange(query: string): void;
  onAddPress(): void;
}

export const BuyerSearchHeader = memo(function BuyerSearchHeaderView({
  query,
  isNarrow,
  onQueryChange,
  onAddPress,
}: BuyerSearchHeaderProps): JSX.Element {
  const {t} = useTranslation();
  const addButton = (
    <Button
      label={t('buyers.add')}
      icon="account-plus-outline"
      isIconOnly
      variant="primary"
      onPress={onAddPress}
    />
  );
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <SearchField
          aria-label={t('common.searchBuyers')}
          placeholder={t(
            isNarrow ? 'checkout.buyers.search' : 'common.searchBuyers',
          )}
          value={query}
          onChangeText={onQueryChange}
          frameStyle={styles.fill}
        />
        {!isNarrow && addButton}
      </View>
      <View style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.fill}>
          {t(
            query.trim() ? 'checkout.buyers.matches' : 'checkout.buyers.recent',
          )}
        </Text>
        {isNarrow && addButton}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: {gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
});
