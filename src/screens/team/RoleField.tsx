import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Role} from '../../api/generated';
import {Field} from '../../components/Field';
import {SegmentedControl} from '../../components/SegmentedControl';

export const ROLES: readonly Role[] = ['clerk', 'owner'];

interface RoleFieldProps {
  value: Role;
  disabled?: boolean;
  onChange(role: Role): void;
}

export function RoleField({
  value,
  disabled,
  onChange,
}: RoleFieldProps): JSX.Element {
  const {t} = useTranslation();
  return (
    <Field label={t('team.role')} hint={t(`team.roleDescription.${value}`)}>
      <SegmentedControl
        label={t('team.role')}
        segments={ROLES.map(role => ({
          value: role,
          label: t(`terms.role.${role}`),
          disabled,
        }))}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
