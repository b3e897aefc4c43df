import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ImportTotals} from '../../api/generated';
import {buildUploadOptions} from '../../api/spreadsheetUpload';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {TotalBar} from '../../components/TotalBar';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';
import type {PickedFile} from '../../types/dependencies';

interface ImportSubmitBarProps {
  file: PickedFile;
  totals: ImportTotals;
  onImported(totals: ImportTotals): void;
}

export function ImportSubmitBar({
  file,
  totals,
  onImported,
}: ImportSubmitBarProps): JSX.Element {
  const {t} = useTranslation();
  const accessReason = useDisabledReason('owner', 'connection');
  const write = useOnlineWrite({
    movesMoney: true,
    send: api => api.importBuyers(buildUploadOptions(file)),
    // After a lost response, Retry finds no new row, because the first request added them all.
    onSuccess: result => onImported(result.newCount > 0 ? result : totals),
  });

  function getDisabledReason(): string | undefined {
    if (totals.errorCount > 0) {
      return t('buyerImport.fixErrors', {count: totals.errorCount});
    }
    return totals.newCount === 0 ? t('buyerImport.nothingNew') : accessReason;
  }

  const disabledReason = getDisabledReason();
  return (
    <>
      {write.errorMessage !== undefined && (
        <Notice isBanner tone="danger" message={write.errorMessage} />
      )}
      <TotalBar>
        <Text color="onBrand" style={styles.message}>
          {disabledReason ?? t('buyerImport.ready', {count: totals.newCount})}
        </Text>
        <Button
          label={t(
            write.isOutcomeUnknown ? 'common.retry' : 'buyerImport.confirm',
          )}
          variant="accent"
          isLoading={write.isPending}
          disabled={disabledReason !== undefined}
          onPress={() => write.submit()}
          style={styles.button}
        />
      </TotalBar>
    </>
  );
}

const styles = StyleSheet.create({
  message: {flex: 1},
  button: {minWidth: 112},
});
