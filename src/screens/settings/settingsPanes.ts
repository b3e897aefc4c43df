import {BusinessSwitchPane} from '../businesses/BusinessSwitchPane';
import {PrinterSettingsPane} from '../printing/PrinterSettingsPane';
import {OwnerReviewPane} from '../review/OwnerReviewPane';
import {SyncPane} from '../sync/SyncPane';
import {TeamPane} from '../team/TeamPane';
import {BusinessDetailsPane} from './BusinessDetailsPane';

/** Keyed by the name of the screen that shows the same pane where there is no split view. */
export const SETTINGS_PANES = {
  PrinterSettings: {titleKey: 'printing.title', Pane: PrinterSettingsPane},
  Team: {titleKey: 'team.title', Pane: TeamPane},
  Sync: {titleKey: 'sync.title', Pane: SyncPane},
  OwnerReview: {titleKey: 'review.title', Pane: OwnerReviewPane},
  BusinessDetails: {
    titleKey: 'settings.business.title',
    Pane: BusinessDetailsPane,
  },
  BusinessSwitch: {titleKey: 'common.switchBusiness', Pane: BusinessSwitchPane},
} as const;

export type SettingsPaneName = keyof typeof SETTINGS_PANES;
