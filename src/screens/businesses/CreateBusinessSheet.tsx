import {useMutation} from '@tanstack/react-query';
import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Business, StallbookApi} from '../../api/generated';
import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useTextField, validateFields} from '../../hooks/useTextField';
import {generateClientId} from '../../utils/ids';

interface CreateBusinessSheetProps {
  api: StallbookApi;
  onCreated(business: Business): void;
  onClose(): void;
}

export function CreateBusinessSheet({
  api,
  onCreated,
  onClose,
}: CreateBusinessSheetProps): JSX.Element {
  const {t} = useTranslation();
  const [clientId] = useState(generateClientId);
  const name = useTextField('', {maxLength: MAX_NAME_LENGTH, isRequired: true});
  const ownerName = useTextField('', {maxLength: MAX_NAME_LENGTH});
  const creation = useMutation({
    mutationFn: () =>
      api.createBusiness({
        body: {
          clientId,
          name: name.value,
          ownerDisplayName: ownerName.value || t('terms.role.owner'),
        },
      }),
    onSuccess: ({data}) => onCreated(data),
  });
  const errorMessage = useErrorMessage(creation.error);
  return (
    <Sheet
      title={t('businesses.create')}
      isLocked={creation.isPending}
      hasUnsavedChanges={name.isDirty || ownerName.isDirty}
      onClose={onClose}>
      <TextField label={t('businesses.name')} autoFocus {...name.inputProps} />
      <TextField
        label={t('businesses.ownerName')}
        hint={t('businesses.ownerNameHint')}
        placeholder={t('terms.role.owner')}
        {...ownerName.inputProps}
      />
      <DetailRow label={t('businesses.currency')}>
        {t('businesses.currencyName')}
      </DetailRow>
      {errorMessage !== undefined && (
        <Notice tone="danger" message={errorMessage} />
      )}
      <Button
        label={t('businesses.confirmCreate')}
        variant="primary"
        isLarge
        isLoading={creation.isPending}
        onPress={() => validateFields(name, ownerName) && creation.mutate()}
      />
    </Sheet>
  );
}
