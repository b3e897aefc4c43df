import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {DetailRow} from '../../components/DetailRow';
import {Text} from '../../components/Text';
import {colors, type ColorName} from '../../constants/colors';
import {radii, spacing} from '../../constants/spacing';
import {useLedger} from '../../hooks/useLedger';
import {useToday} from '../../hooks/useToday';
import type {DocumentField, LabeledAmount} from '../../types/documents';

interface DocumentHeadingProps {
  title: string;
  fields: DocumentField[];
  figures: (LabeledAmount & {color?: ColorName})[];
  isNarrow: boolean;
}

/** The letterhead, whom the document concerns, and its main figures. */
export function DocumentHeading({
  title,
  fields,
  figures,
  isNarrow,
}: DocumentHeadingProps): JSX.Element {
  const {t} = useTranslation();
  const businessName = useLedger(({business}) => business.name);
  const today = useToday();
  return (
    <View style={styles.heading}>
      <View style={styles.letterhead}>
        <Text variant="rowTitle">{businessName}</Text>
        <View style={styles.titleRow}>
          <Text role="heading" variant="subtotal" color="brand">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {t('documents.issuedOn', {date: today})}
          </Text>
        </View>
      </View>
      <View style={isNarrow ? styles.fieldRows : styles.fieldColumns}>
        {fields.map(({label, value}) =>
          isNarrow ? (
            <DetailRow key={label} label={label}>
              {value}
            </DetailRow>
          ) : (
            <View key={label} style={styles.field}>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text variant="bodyBold">{value}</Text>
            </View>
          ),
        )}
      </View>
      <View style={styles.figures}>
        {figures.map(({label, fen, color}) => (
          <View
            key={label}
            style={isNarrow ? styles.narrowFigure : styles.figure}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Amount fen={fen} variant="title" color={color} fitLength={10} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.md, paddingBottom: spacing.md},
  letterhead: {
    paddingBottom: spacing.sm,
    borderBottomWidth: 3,
    borderColor: colors.accent,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  fieldRows: {gap: spacing.xs},
  fieldColumns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  field: {flexGrow: 1, flexShrink: 1},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  figure: {flex: 1, justifyContent: 'space-between'},
  narrowFigure: {width: '50%', justifyContent: 'space-between'},
});
