import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Field} from '../../components/Field';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useLedger} from '../../hooks/useLedger';
import {ReceiptTextSheet} from './ReceiptTextSheet';

const FIELD_NAMES = ['receiptHeader', 'receiptFooter'] as const;

export function ReceiptTextCard(): JSX.Element {
  const {t} = useTranslation();
  const business = useLedger(view => view.business);
  const disabledReason = useDisabledReason('owner', 'connection');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card
      title={t('printing.text.title')}
      isPadded
      headerAccessory={
        <Button
          label={t('common.edit')}
          icon="pencil-outline"
          disabled={disabledReason !== undefined}
          onPress={() => setIsEditing(true)}
          style={styles.headerButton}
        />
      }>
      {FIELD_NAMES.map(fieldName => (
        <Field key={fieldName} label={t(`printing.text.${fieldName}`)}>
          <Text color={business[fieldName] ? 'text' : 'textMuted'}>
            {business[fieldName] || t('printing.text.notSet')}
          </Text>
        </Field>
      ))}
      {disabledReason !== undefined && (
        <Notice tone="neutral" message={disabledReason} />
      )}
      {isEditing && <ReceiptTextSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  headerButton: {marginVertical: spacing.sm},
});
