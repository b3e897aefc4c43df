import type * as Api from '../../src/api/generated';
import {generateClientId} from '../../src/utils/ids';
import {createApiError} from './errors';
import type {InMemoryServer} from './InMemoryServer';
import {defineRoute} from './routing';
import {Transaction} from './Transaction';

interface UserContext {
  server: InMemoryServer;
  user: Api.User;
}

function insertInvite(
  transaction: Transaction,
  request: Api.InviteCreate,
): Api.Member {
  return transaction.saveRow('members', {
    id: generateClientId(),
    businessId: transaction.business.id,
    userId: null,
    role: request.role,
    displayName: request.displayName || request.contact,
    status: 'invited',
    invitedContact: request.contact,
    createdAt: transaction.startedAt,
    version: transaction.version,
  });
}

function updateMember(
  transaction: Transaction,
  memberId: string,
  changes: object,
): Api.Member {
  const member = transaction.saveRow('members', {
    ...transaction.getRow('members', memberId),
    ...changes,
  });
  const hasOwner = transaction
    .listRows('members')
    .some(({role, status}) => role === 'owner' && status === 'active');
  if (!hasOwner) {
    throw createApiError('last_owner');
  }
  return member;
}

function activateMember(
  transaction: Transaction,
  memberId: string,
): Api.Member {
  return updateMember(transaction, memberId, {
    userId: transaction.userId,
    status: 'active',
  });
}

function createBusiness(
  {server, user}: UserContext,
  request: Api.BusinessCreate,
): Api.BusinessWithRole {
  const business = {
    id: request.clientId,
    name: request.name,
    ownerId: user.id,
    createdAt: new Date().toISOString(),
    receiptHeader: '',
    receiptFooter: '',
    dayStartHour: 0,
    nextReceiptNo: 1,
    version: 0,
  };
  server.businesses.set(business.id, {business, tables: {}});
  return server.runTransaction(business.id, user.id, transaction => {
    const invite = insertInvite(transaction, {
      contact: user.contact,
      role: 'owner',
      displayName: request.ownerDisplayName,
    });
    activateMember(transaction, invite.id);
    return {...transaction.business, role: 'owner'};
  });
}

function listBusinesses({server, user}: UserContext): Api.BusinessWithRole[] {
  return [...server.businesses.values()].flatMap(state => {
    const member = new Transaction(state, user.id).findActiveMember();
    return member ? {...state.business, role: member.role} : [];
  });
}

function listInvites({server, user}: UserContext): Api.Invite[] {
  return [...server.businesses.values()].flatMap(({business, tables}) =>
    Object.values(tables.members ?? {})
      .filter(
        member =>
          member.status === 'invited' && member.invitedContact === user.contact,
      )
      .map(member => ({...member, businessName: business.name})),
  );
}

function acceptInvite(context: UserContext, memberId: string): Api.Member {
  const invite = listInvites(context).find(({id}) => id === memberId);
  if (!invite) {
    throw createApiError('not_found');
  }
  return context.server.runTransaction(
    invite.businessId,
    context.user.id,
    transaction => activateMember(transaction, memberId),
  );
}

/** Routes that need a signed-in user but no membership. */
export const userRoutes = [
  defineRoute<Api.ListBusinessesData, UserContext>(
    'GET',
    '/businesses',
    listBusinesses,
  ),
  defineRoute<Api.CreateBusinessData, UserContext>(
    'POST',
    '/businesses',
    (context, {body}) => createBusiness(context, body),
  ),
  defineRoute<Api.ListInvitesData, UserContext>('GET', '/invites', listInvites),
  defineRoute<Api.AcceptInviteData, UserContext>(
    'POST',
    '/invites/{memberId}/accept',
    (context, {path}) => acceptInvite(context, path.memberId),
  ),
];

export const businessRoutes = [
  defineRoute<Api.UpdateBusinessData>(
    'PATCH',
    '/businesses/{businessId}',
    (transaction, {body}) => {
      transaction.requireOwner();
      return {
        ...transaction.updateBusiness(body as Partial<Api.Business>),
        role: 'owner',
      };
    },
  ),
  defineRoute<Api.CreateInviteData>(
    'POST',
    '/businesses/{businessId}/invites',
    (transaction, {body}) => {
      transaction.requireOwner();
      return insertInvite(transaction, body);
    },
  ),
  defineRoute<Api.UpdateMemberData>(
    'PATCH',
    '/businesses/{businessId}/members/{memberId}',
    (transaction, {path, body}) => {
      transaction.requireOwner();
      return updateMember(transaction, path.memberId, body);
    },
  ),
  defineRoute<Api.RemoveMemberData>(
    'DELETE',
    '/businesses/{businessId}/members/{memberId}',
    (transaction, {path}) => {
      transaction.requireOwner();
      updateMember(transaction, path.memberId, {status: 'removed'});
    },
  ),
];
