import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {useLedger} from '../../../hooks/useLedger';
import {isTruckloadClosed} from '../../../ledger/draftValidation';
import {setTruckload} from '../../../store/saleFormActions';
import {useFormStore, useSaleForm} from '../useSaleForm';

/** The most urgent problem with the draft, or else `fallbackMessage`. */
export function FormNotice({
  fallbackMessage,
}: {
  fallbackMessage?: string;
}): JSX.Element | null {
  const {t} = useTranslation();
  const store = useFormStore();
  const error = useSaleForm(state => state.error);
  const failedWrite = useSaleForm(state => state.failedWrite);
  const truckloadId = useSaleForm(({draft}) => draft.truckloadId);
  const hasClosedTruckload = useLedger(view =>
    isTruckloadClosed(truckloadId, view),
  );

  if (hasClosedTruckload) {
    return (
      <Notice
        isBanner
        tone={error ? 'danger' : 'warning'}
        message={t('checkout.errors.truckload_closed')}
        action={{
          label: t('checkout.truckloads.unlink'),
          onPress: () => setTruckload(store, null),
        }}
      />
    );
  }
  if (error) {
    return (
      <Notice
        isBanner
        tone="danger"
        message={t(`checkout.errors.${error.code}`)}
      />
    );
  }
  const message = failedWrite
    ? t(`checkout.failedWrite.${failedWrite}`)
    : fallbackMessage;
  return message ? (
    <Notice
      isBanner
      tone={failedWrite === 'sale' ? 'danger' : 'warning'}
      message={message}
    />
  ) : null;
}
