import {useCallback, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../constants/colors';
import type {SectionScreenProps} from '../../navigation/types';
import {BusinessScreen} from '../common/BusinessScreen';
import {BuyerPane} from './buyerPane/BuyerPane';
import {SaleForm} from './form/SaleForm';
import {SaveControls} from './form/SaveControls';
import {useCheckoutLayout} from './useCheckoutLayout';
import {useKeepAwake} from './useKeepAwake';

export function CheckoutScreen({
  navigation,
}: SectionScreenProps<'Checkout'>): JSX.Element {
  const {t} = useTranslation();
  const {isPhone, buyerPaneWidth} = useCheckoutLayout();
  useKeepAwake();

  const showForm = useCallback(() => {
    if (isPhone) {
      navigation.navigate('SaleForm');
    }
  }, [isPhone, navigation]);

  return (
    <BusinessScreen title={t('common.sections.checkout')}>
      <View style={styles.panes}>
        <View
          style={
            isPhone ? styles.fill : [styles.sidePane, {width: buyerPaneWidth}]
          }>
          <BuyerPane onDraftOpened={showForm} />
        </View>
        {!isPhone && <SaleForm saveControls={<SaveControls />} />}
      </View>
    </BusinessScreen>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  sidePane: {borderRightWidth: 1, borderColor: colors.divider},
});
