import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerSheet} from '../../components/PickerSheet';
import {useLedger} from '../../hooks/useLedger';

interface ClerkFilterSheetProps {
  clerkId: string | null;
  onSelect(clerkId: string | null): void;
  onClose(): void;
}

/** Lists removed members too, because their records remain. */
export function ClerkFilterSheet({
  clerkId,
  onSelect,
  onClose,
}: ClerkFilterSheetProps): JSX.Element {
  const {t} = useTranslation();
  const members = useLedger(view => view.members);
  const memberOptions = [...members.values()]
    .filter(member => member.userId !== null)
    .map(member => ({
      value: member.userId,
      title: member.displayName,
      subtitle:
        member.status === 'active'
          ? t(`terms.role.${member.role}`)
          : t('reports.filters.formerMember'),
    }));
  return (
    <PickerSheet
      title={t('terms.clerk')}
      options={[
        {value: null, title: t('reports.filters.allClerks')},
        ...memberOptions,
      ]}
      value={clerkId}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
