import {useMutation} from '@tanstack/react-query';
import {useMemo, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Notice} from '../../components/Notice';
import {Skeleton} from '../../components/Skeleton';
import {showToast} from '../../components/Toast';
import {spacing} from '../../constants/spacing';
import {describeError, useErrorMessage} from '../../hooks/useErrorMessage';
import {useAppServices} from '../../hooks/useServices';
import type {SelectedBusiness} from '../../store/sessionStore';
import {BusinessCard} from './BusinessCard';
import {CreateBusinessSheet} from './CreateBusinessSheet';
import {InviteCard} from './InviteCard';
import {useBusinessDirectory} from './useBusinessDirectory';

interface BusinessListProps {
  userId: string;
  /** The list does not reload while it is hidden. */
  isVisible?: boolean;
  onCurrentPress?(): void;
}

/** The user's businesses and invites, as children of a `ScrollColumn`. */
export function BusinessList({
  userId,
  isVisible = true,
  onCurrentPress,
}: BusinessListProps): JSX.Element {
  const {t} = useTranslation();
  const {auth} = useAppServices();
  const api = useMemo(() => auth.createUserApi(userId), [auth, userId]);
  const {businesses, invites, isLoaded, error, reload} = useBusinessDirectory(
    api,
    userId,
    isVisible,
  );
  const errorMessage = useErrorMessage(error);
  const [isCreating, setIsCreating] = useState(false);
  const selection = useMutation({
    mutationFn: ({id, name}: SelectedBusiness) =>
      auth.selectBusiness(userId, {id, name}),
    onError: selectionError =>
      showToast(describeError(selectionError, t), 'error'),
  });
  const inviteCheck = useMutation({
    mutationFn: reload,
    onSuccess(newInvites) {
      if (newInvites?.length === 0) {
        showToast(t('businesses.noInvites'));
      }
    },
  });
  const actions: ButtonProps[] = [
    {
      label: t('businesses.create'),
      icon: 'plus',
      onPress: () => setIsCreating(true),
    },
    {
      label: t('businesses.checkInvites'),
      icon: 'refresh',
      isLoading: inviteCheck.isPending,
      onPress: () => inviteCheck.mutate(),
    },
  ];

  function renderFallback(): JSX.Element {
    if (errorMessage) {
      return <ErrorState message={errorMessage} onRetry={reload} />;
    }
    return isLoaded ? (
      <EmptyState
        icon="storefront-outline"
        title={t('businesses.emptyTitle')}
        message={t('businesses.emptyMessage')}
        actions={actions}
      />
    ) : (
      <Skeleton rowCount={3} />
    );
  }

  return (
    <>
      {businesses.length + invites.length === 0 ? (
        <Card>{renderFallback()}</Card>
      ) : (
        <>
          {businesses.map(business => (
            <BusinessCard
              key={business.id}
              business={business}
              onSelect={selection.mutate}
              onCurrentPress={onCurrentPress}
            />
          ))}
          {invites.map(invite => (
            <InviteCard
              key={invite.id}
              api={api}
              invite={invite}
              onAccepted={selection.mutate}
            />
          ))}
          {errorMessage !== undefined && (
            <Notice
              tone="warning"
              icon="cloud-off-outline"
              message={t('businesses.storedOnly')}
              action={{label: t('common.retry'), onPress: reload}}
            />
          )}
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} style={styles.action} {...action} />
            ))}
          </View>
        </>
      )}
      {isCreating && (
        <CreateBusinessSheet
          api={api}
          onCreated={selection.mutate}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  action: {flexGrow: 1},
});
