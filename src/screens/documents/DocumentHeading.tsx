import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {useLedger} from '../../hooks/useLedger';
import {useToday} from '../../hooks/useToday';
import type {DocumentField} from '../../types/documents';

interface DocumentHeadingProps {
  title: string;
  fields: DocumentField[];
}

/** The letterhead: who issued the document, when, and whom it concerns. */
export function DocumentHeading({
  title,
  fields,
}: DocumentHeadingProps): JSX.Element {
  const {t} = useTranslation();
  const businessName = useLedger(({business}) => business.name);
  const today = useToday();
  return (
    <View>
      <View style={styles.letterhead}>
        <Text variant="rowTitle" align="center">
          {businessName}
        </Text>
        <Text role="heading" variant="subtotal" color="brand" align="center">
          {title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('documents.issuedOn', {date: today})}
        </Text>
      </View>
      <View style={styles.fields}>
        {fields.map(({label, value}) => (
          <View
            key={label}
            role="group"
            aria-label={label}
            style={styles.field}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="bodyBold">{value}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  letterhead: {
    gap: 2,
    paddingBottom: spacing.md,
    borderBottomWidth: 3,
    borderColor: colors.accent,
  },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  field: {flexGrow: 1, flexShrink: 1, minWidth: 130},
});
