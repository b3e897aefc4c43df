import {useMutation} from '@tanstack/react-query';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/errors';
import type {Invite, StallbookApi} from '../../api/generated';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import type {SelectedBusiness} from '../../store/sessionStore';

interface InviteCardProps {
  api: StallbookApi;
  invite: Invite;
  onAccepted(business: SelectedBusiness): void;
}

export function InviteCard({
  api,
  invite,
  onAccepted,
}: InviteCardProps): JSX.Element {
  const {t} = useTranslation();
  const acceptance = useMutation({
    mutationFn: () => api.acceptInvite({path: {memberId: invite.id}}),
    onSuccess: () =>
      onAccepted({id: invite.businessId, name: invite.businessName}),
  });
  const errorMessage = useErrorMessage(acceptance.error);
  const isCancelled = hasErrorCode(acceptance.error, 'not_found');
  return (
    <Card>
      <ListRow
        title={invite.businessName}
        subtitle={t('businesses.invitedAs', {
          role: t(`terms.role.${invite.role}`),
        })}
        leading={<Avatar icon="email-outline" />}
        trailing={
          <Button
            label={t('businesses.accept')}
            variant="primary"
            isLoading={acceptance.isPending}
            onPress={() => acceptance.mutate()}
          />
        }
      />
      {errorMessage !== undefined && (
        <Notice
          isBanner
          tone="danger"
          message={isCancelled ? t('businesses.inviteCancelled') : errorMessage}
        />
      )}
    </Card>
  );
}
