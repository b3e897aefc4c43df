import type {Member, MemberStatus} from '../api/generated';

/** Lists the members with `status`: Owners first, then in the order of their invites. */
export function listMembers(
  members: ReadonlyMap<string, Member>,
  status: MemberStatus,
): Member[] {
  return [...members.values()]
    .filter(member => member.status === status)
    .sort(
      (left, right) =>
        Number(right.role === 'owner') - Number(left.role === 'owner') ||
        Date.parse(left.createdAt) - Date.parse(right.createdAt),
    );
}

export function isLastOwner(
  members: ReadonlyMap<string, Member>,
  memberId: string,
): boolean {
  const owners = listMembers(members, 'active').filter(
    ({role}) => role === 'owner',
  );
  return owners.length === 1 && owners[0]?.id === memberId;
}

export function findMember(
  members: ReadonlyMap<string, Member>,
  userId: string,
): Member | undefined {
  return [...members.values()].find(member => member.userId === userId);
}
