import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {BusinessWithRole} from '../../api/generated';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useSession} from '../../hooks/useSession';

interface BusinessCardProps {
  business: BusinessWithRole;
  onSelect(business: BusinessWithRole): void;
  /** Replaces `onSelect` for the business that is already open. */
  onCurrentPress?(): void;
}

export function BusinessCard({
  business,
  onSelect,
  onCurrentPress,
}: BusinessCardProps): JSX.Element {
  const {t} = useTranslation();
  const isCurrent = useSession(
    ({session}) => session?.business?.id === business.id,
  );
  return (
    <Card>
      <ListRow
        title={business.name}
        subtitle={t(`terms.role.${business.role}`)}
        leading={<Avatar icon="storefront-outline" />}
        trailing={
          isCurrent ? (
            <Badge label={t('businesses.current')} tone="success" />
          ) : (
            <Icon name="chevron-right" color="textMuted" />
          )
        }
        isSelected={isCurrent}
        onPress={isCurrent ? onCurrentPress : () => onSelect(business)}
      />
    </Card>
  );
}
