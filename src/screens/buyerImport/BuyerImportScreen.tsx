import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportTotals} from '../../api/generated';
import {EmptyState} from '../../components/EmptyState';
import {Skeleton} from '../../components/Skeleton';
import {formatYuan} from '../../ledger/money';
import type {SectionScreenProps} from '../../navigation/types';
import {BusinessScreen} from '../common/BusinessScreen';
import {ImportFileStrip} from './ImportFileStrip';
import {ImportInstructions} from './ImportInstructions';
import {ImportRowList} from './ImportRowList';
import {ImportSubmitBar} from './ImportSubmitBar';
import {useImportPreview} from './useImportPreview';

export function BuyerImportScreen({
  navigation,
}: SectionScreenProps<'BuyerImport'>): JSX.Element {
  const {t} = useTranslation();
  const {pickFile, file, preview, isLoading, errorMessage} = useImportPreview();
  const [importedTotals, setImportedTotals] = useState<ImportTotals>();

  function renderStep(): JSX.Element {
    if (importedTotals) {
      return (
        <EmptyState
          icon="account-multiple-check-outline"
          tone="success"
          title={t('buyerImport.imported', {count: importedTotals.newCount})}
          message={t('buyerImport.importedBalances', {
            debt: formatYuan(importedTotals.debt),
            deposit: formatYuan(importedTotals.deposit),
          })}
          actions={[
            {label: t('common.done'), onPress: () => navigation.goBack()},
          ]}
        />
      );
    }
    if (file && isLoading) {
      return (
        <>
          <ImportFileStrip
            fileName={file.name}
            caption={t('buyerImport.reading')}
            onChangePress={pickFile}
          />
          <Skeleton />
        </>
      );
    }
    if (file && preview) {
      return (
        <>
          <ImportFileStrip
            fileName={file.name}
            caption={t('buyerImport.rowCount', {
              count: preview.totals.rowCount,
            })}
            onChangePress={pickFile}
          />
          <ImportRowList preview={preview} />
          <ImportSubmitBar
            file={file}
            totals={preview.totals}
            onImported={setImportedTotals}
          />
        </>
      );
    }
    return <ImportInstructions error={errorMessage} onPickPress={pickFile} />;
  }

  return (
    <BusinessScreen title={t('buyerImport.title')}>
      {renderStep()}
    </BusinessScreen>
  );
}
