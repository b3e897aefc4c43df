import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Role} from '../../api/generated';
import {Badge} from '../../components/Badge';

export function RoleBadge({role}: {role: Role}): JSX.Element {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`terms.role.${role}`)}
      tone={role === 'owner' ? 'brand' : 'neutral'}
    />
  );
}
