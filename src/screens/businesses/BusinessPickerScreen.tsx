import {useMutation, useQuery} from '@tanstack/react-query';
import {useMemo, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Invite} from '../../api/generated';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {ScreenFrame} from '../../components/ScreenFrame';
import {ScrollColumn} from '../../components/ScrollColumn';
import {Skeleton} from '../../components/Skeleton';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useAppServices} from '../../hooks/useServices';
import type {SelectedBusiness} from '../../store/sessionStore';
import {CreateBusinessSheet} from './CreateBusinessSheet';

export function BusinessPickerScreen({userId}: {userId: string}): JSX.Element {
  const {t} = useTranslation();
  const {auth} = useAppServices();
  const api = useMemo(() => auth.createUserApi(userId), [auth, userId]);
  const [isCreating, setIsCreating] = useState(false);
  const {data, error, refetch} = useQuery({
    queryKey: ['businesses'],
    async queryFn() {
      const [businesses, invites] = await Promise.all([
        api.listBusinesses(),
        api.listInvites(),
      ]);
      return {businesses: businesses.data, invites: invites.data};
    },
  });
  const selection = useMutation({
    mutationFn: ({id, name}: SelectedBusiness) =>
      auth.selectBusiness(userId, {id, name}),
  });
  const acceptance = useMutation({
    mutationFn: (invite: Invite) =>
      api.acceptInvite({path: {memberId: invite.id}}),
    onSuccess: (_member, invite) =>
      selection.mutate({id: invite.businessId, name: invite.businessName}),
  });
  const loadErrorMessage = useErrorMessage(error);
  const actionErrorMessage = useErrorMessage(
    selection.error ?? acceptance.error,
  );
  const createAction = {
    label: t('businesses.create'),
    icon: 'plus',
    onPress: () => setIsCreating(true),
  } as const;

  return (
    <ScreenFrame title={t('businesses.title')}>
      <ScrollColumn maxWidth={600}>
        {actionErrorMessage !== undefined && (
          <Notice tone="danger" message={actionErrorMessage} />
        )}
        {!data &&
          (loadErrorMessage ? (
            <ErrorState message={loadErrorMessage} onRetry={refetch} />
          ) : (
            <Skeleton rowCount={3} />
          ))}
        {data?.invites.map(invite => (
          <Card key={invite.id}>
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
                  isLoading={
                    acceptance.isPending &&
                    acceptance.variables.id === invite.id
                  }
                  onPress={() => acceptance.mutate(invite)}
                />
              }
            />
          </Card>
        ))}
        {data?.businesses.map(business => (
          <Card key={business.id}>
            <ListRow
              title={business.name}
              leading={<Avatar icon="storefront-outline" />}
              trailing={
                <Badge label={t(`terms.role.${business.role}`)} tone="brand" />
              }
              onPress={() => selection.mutate(business)}
            />
          </Card>
        ))}
        {data &&
          (data.businesses.length + data.invites.length === 0 ? (
            <EmptyState
              icon="storefront-outline"
              title={t('businesses.emptyTitle')}
              message={t('businesses.emptyMessage')}
              actions={[createAction]}
            />
          ) : (
            <Button variant="dashed" {...createAction} />
          ))}
      </ScrollColumn>
      {isCreating && (
        <CreateBusinessSheet
          api={api}
          onCreated={selection.mutate}
          onClose={() => setIsCreating(false)}
        />
      )}
    </ScreenFrame>
  );
}
