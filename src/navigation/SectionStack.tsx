import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {JSX} from 'react';
import {BusinessDetailsScreen} from '../screens/settings/BusinessDetailsScreen';
import {BusinessSwitchScreen} from '../screens/businesses/BusinessSwitchScreen';
import {BuyerDetailScreen} from '../screens/buyers/BuyerDetailScreen';
import {BuyerImportScreen} from '../screens/buyerImport/BuyerImportScreen';
import {BuyersScreen} from '../screens/buyers/BuyersScreen';
import {CheckoutScreen} from '../screens/checkout/CheckoutScreen';
import {OwnerReviewScreen} from '../screens/review/OwnerReviewScreen';
import {PrinterSettingsScreen} from '../screens/printing/PrinterSettingsScreen';
import {RecordDetailScreen} from '../screens/records/RecordDetailScreen';
import {ReportsScreen} from '../screens/reports/ReportsScreen';
import {SaleCorrectionScreen} from '../screens/checkout/SaleCorrectionScreen';
import {SaleFormScreen} from '../screens/checkout/SaleFormScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {StatementScreen} from '../screens/statement/StatementScreen';
import {SupplierSheetScreen} from '../screens/truckloads/SupplierSheetScreen';
import {SyncScreen} from '../screens/sync/SyncScreen';
import {TeamScreen} from '../screens/team/TeamScreen';
import {TruckloadDetailScreen} from '../screens/truckloads/TruckloadDetailScreen';
import {TruckloadsScreen} from '../screens/truckloads/TruckloadsScreen';
import type {SectionStackParamList} from './types';

const Stack = createNativeStackNavigator<SectionStackParamList>();

export function SectionStack({
  rootName,
}: {
  rootName: keyof SectionStackParamList;
}): JSX.Element {
  return (
    <Stack.Navigator
      initialRouteName={rootName}
      screenOptions={{headerShown: false}}>
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="SaleForm" component={SaleFormScreen} />
      <Stack.Screen name="SaleCorrection" component={SaleCorrectionScreen} />
      <Stack.Screen name="Buyers" component={BuyersScreen} />
      <Stack.Screen name="BuyerDetail" component={BuyerDetailScreen} />
      <Stack.Screen name="BuyerImport" component={BuyerImportScreen} />
      <Stack.Screen name="Statement" component={StatementScreen} />
      <Stack.Screen name="Truckloads" component={TruckloadsScreen} />
      <Stack.Screen name="TruckloadDetail" component={TruckloadDetailScreen} />
      <Stack.Screen name="SupplierSheet" component={SupplierSheetScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
      <Stack.Screen name="BusinessSwitch" component={BusinessSwitchScreen} />
      <Stack.Screen name="OwnerReview" component={OwnerReviewScreen} />
      <Stack.Screen name="PrinterSettings" component={PrinterSettingsScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
    </Stack.Navigator>
  );
}
