import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useLedger} from '../../hooks/useLedger';
import {listMembers} from '../../ledger/members';
import {useSyncSummary} from '../common/useSyncSummary';
import {SETTINGS_PANES, type SettingsPaneName} from './settingsPanes';

interface MenuItem {
  name: SettingsPaneName;
  icon: IconName;
  summary: string;
  badgeCount?: number;
}

interface SettingsMenuProps {
  selectedName?: SettingsPaneName;
  onSelect(name: SettingsPaneName): void;
}

export function SettingsMenu({
  selectedName,
  onSelect,
}: SettingsMenuProps): JSX.Element {
  const {t} = useTranslation();
  const sync = useSyncSummary();
  const memberCount = useLedger(
    ({members}) => listMembers(members, 'active').length,
  );
  const reviewCount = useLedger(view => view.pendingReviewItems.size);
  const items: MenuItem[] = [
    {
      name: 'PrinterSettings',
      icon: 'printer-outline',
      summary: t('settings.printerSummary'),
    },
    {
      name: 'Team',
      icon: 'account-group-outline',
      summary: t('settings.memberCount', {count: memberCount}),
    },
    {name: 'Sync', icon: sync.icon, summary: sync.label},
    {
      name: 'OwnerReview',
      icon: 'clipboard-alert-outline',
      summary: t(
        reviewCount > 0
          ? 'settings.reviewSummary'
          : 'settings.emptyReviewSummary',
      ),
      badgeCount: reviewCount,
    },
    {
      name: 'BusinessDetails',
      icon: 'storefront-outline',
      summary: t('settings.businessSummary'),
    },
    {
      name: 'BusinessSwitch',
      icon: 'swap-horizontal',
      summary: t('settings.switchSummary'),
    },
  ];
  return (
    <>
      {items.map(({name, icon, summary, badgeCount = 0}) => (
        <ListRow
          key={name}
          title={t(SETTINGS_PANES[name].titleKey)}
          subtitle={summary}
          leading={<Avatar icon={icon} />}
          trailing={
            <>
              {badgeCount > 0 && (
                <Badge label={String(badgeCount)} tone="danger" />
              )}
              <Icon name="chevron-right" color="textMuted" />
            </>
          }
          isSelected={name === selectedName}
          onPress={() => onSelect(name)}
        />
      ))}
    </>
  );
}
