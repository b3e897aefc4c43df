import {useEffect, useState, type JSX} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {ScrollColumn} from '../../components/ScrollColumn';
import {colors} from '../../constants/colors';
import {usePrintService} from '../../hooks/usePrinting';
import {PaperCard} from './PaperCard';
import {PrinterCard} from './PrinterCard';
import {FailedJobsCard, RecentJobsCard} from './PrintJobCards';
import {ReceiptPreview} from './ReceiptPreview';
import {ReceiptTextCard} from './ReceiptTextCard';

const MIN_TWO_COLUMN_WIDTH = 740;

/** Printer Settings without a top bar. It measures itself, because it can be half of a split view. */
export function PrinterSettingsPane(): JSX.Element {
  const {checkStatus} = usePrintService();
  const [hasTwoColumns, setHasTwoColumns] = useState(false);

  useEffect(() => {
    checkStatus();
  }, [checkStatus]);

  return (
    <View
      style={styles.pane}
      onLayout={({nativeEvent}) =>
        setHasTwoColumns(nativeEvent.layout.width >= MIN_TWO_COLUMN_WIDTH)
      }>
      <View style={styles.cards}>
        <ScrollColumn>
          <PrinterCard />
          <FailedJobsCard />
          <PaperCard />
          <ReceiptTextCard />
          {!hasTwoColumns && (
            <Card>
              <ReceiptPreview />
            </Card>
          )}
          <RecentJobsCard />
        </ScrollColumn>
      </View>
      {hasTwoColumns && (
        <View style={styles.previewColumn}>
          <ScrollView>
            <ReceiptPreview />
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1, flexDirection: 'row'},
  cards: {flex: 1},
  previewColumn: {
    width: '43%',
    borderLeftWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.neutralTint,
  },
});
