import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useHistoryQuery} from '../../hooks/useHistoryQuery';
import {useLayout} from '../../hooks/useLayout';
import type {SectionScreenProps} from '../../navigation/types';
import {buildSupplierSheetDocument} from '../../services/printing/buildSupplierSheetDocument';
import {BusinessScreen} from '../common/BusinessScreen';
import {QueryFallback} from '../common/QueryFallback';
import {DocumentActions} from '../documents/DocumentActions';
import {DocumentFrame} from '../documents/DocumentFrame';
import {usePaperPadding} from '../documents/usePaperPadding';
import {SupplierSheetContent} from './SupplierSheetContent';
import {useTruckloadUnsyncedCount} from './useTruckload';

export function SupplierSheetScreen({
  route,
}: SectionScreenProps<'SupplierSheet'>): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const paperPadding = usePaperPadding();
  const {truckloadId} = route.params;
  const unsyncedCount = useTruckloadUnsyncedCount(truckloadId);
  const {
    data: sheet,
    error,
    refetch,
  } = useHistoryQuery(['supplierSheet', truckloadId], api =>
    api.getSupplierSheet({path: {truckloadId}}),
  );
  const title = t('truckloads.sheet.title');
  return (
    <BusinessScreen title={title}>
      {sheet ? (
        <DocumentFrame
          error={error}
          onRetry={refetch}
          unsyncedCount={unsyncedCount}
          actions={
            <DocumentActions
              name={`${title} ${sheet.truckload.plate}`}
              rowCount={sheet.products.length + sheet.truckload.lines.length}
              unsyncedCount={unsyncedCount}
              buildDocument={context =>
                buildSupplierSheetDocument(sheet, context)
              }
              imageContent={<SupplierSheetContent sheet={sheet} isNarrow />}
            />
          }>
          <ScrollView contentContainerStyle={paperPadding}>
            <SupplierSheetContent sheet={sheet} isNarrow={isPhone} />
          </ScrollView>
        </DocumentFrame>
      ) : (
        <QueryFallback error={error} onRetry={refetch} />
      )}
    </BusinessScreen>
  );
}
