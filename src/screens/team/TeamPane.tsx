import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Member} from '../../api/generated';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {ScrollColumn} from '../../components/ScrollColumn';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useLedger} from '../../hooks/useLedger';
import {useBusinessServices} from '../../hooks/useServices';
import {listMembers} from '../../ledger/members';
import {formatPhone} from '../../utils/text';
import {RestrictionNotice} from '../common/RestrictionNotice';
import {InviteSheet} from './InviteSheet';
import {MemberSheet} from './MemberSheet';
import {RoleBadge} from './RoleBadge';
import {ROLES} from './RoleField';

export function TeamPane(): JSX.Element {
  const {t} = useTranslation();
  const {userId} = useBusinessServices().scope;
  const members = useLedger(view => view.members);
  const isDisabled = useDisabledReason('owner', 'connection') !== undefined;
  const [isInviting, setIsInviting] = useState(false);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const invitedMembers = listMembers(members, 'invited');

  function renderMember(member: Member): JSX.Element {
    const name = member.displayName;
    return (
      <ListRow
        key={member.id}
        title={member.userId === userId ? t('team.currentUser', {name}) : name}
        subtitle={formatPhone(member.invitedContact)}
        leading={
          member.status === 'invited' ? (
            <Avatar icon="account-clock-outline" />
          ) : (
            <Avatar name={name} />
          )
        }
        trailing={
          <View style={styles.trailing}>
            <RoleBadge role={member.role} />
            <Icon name="chevron-right" color="textMuted" />
          </View>
        }
        onPress={() => setSelectedMember(member)}
      />
    );
  }

  return (
    <>
      <RestrictionNotice
        clerkMessage={t('team.clerkNotice')}
        offlineMessage={t('team.offlineNotice')}
      />
      <ScrollColumn>
        <Card
          title={t('team.members')}
          headerAccessory={
            <Button
              label={t('team.invite')}
              icon="account-plus-outline"
              variant="primary"
              disabled={isDisabled}
              onPress={() => setIsInviting(true)}
              style={styles.inviteButton}
            />
          }>
          {listMembers(members, 'active').map(renderMember)}
        </Card>
        {invitedMembers.length > 0 && (
          <Card title={t('team.invites')}>
            {invitedMembers.map(renderMember)}
          </Card>
        )}
        <Card title={t('team.roles')} isPadded>
          {ROLES.map(role => (
            <View key={role}>
              <Text variant="bodyBold">{t(`terms.role.${role}`)}</Text>
              <Text variant="caption" color="textMuted">
                {t(`team.roleDescription.${role}`)}
              </Text>
            </View>
          ))}
        </Card>
      </ScrollColumn>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inviteButton: {marginVertical: spacing.sm},
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
});
