import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** Every section has its own stack of these screens, so the navigation bar stays in view. */
export type SectionStackParamList = {
  Checkout: undefined;
  SaleForm: undefined;
  SaleCorrection: {recordId: string} | {reviewItemId: string};
  Buyers: undefined;
  BuyerDetail: {buyerId: string};
  BuyerImport: undefined;
  Statement: {buyerId: string};
  Truckloads: undefined;
  TruckloadDetail: {truckloadId: string};
  SupplierSheet: {truckloadId: string};
  Reports: undefined;
  RecordDetail: {recordId: string};
  Settings: undefined;
  BusinessDetails: undefined;
  BusinessSwitch: undefined;
  OwnerReview: undefined;
  PrinterSettings: undefined;
  Sync: undefined;
  Team: undefined;
};

export type SectionTabsParamList = {
  checkout: undefined;
  buyers: undefined;
  truckloads: undefined;
  reports: undefined;
  settings: undefined;
};

export type SectionNavigation =
  NativeStackNavigationProp<SectionStackParamList>;

export type SectionScreenProps<Name extends keyof SectionStackParamList> =
  NativeStackScreenProps<SectionStackParamList, Name>;
