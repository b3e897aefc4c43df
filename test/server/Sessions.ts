import type * as Api from '../../src/api/generated';
import {generateClientId} from '../../src/utils/ids';
import {createApiError} from './errors';
import {defineRoute} from './routing';

export const SIGN_IN_CODE = '246810';

const MAX_FAILURE_COUNT = 5;
const COOLDOWN_SECONDS = 15 * 60;

export class Sessions {
  /** Clear one of these maps to expire its tokens. */
  readonly usersByAccessToken = new Map<string, Api.User>();
  readonly usersByRefreshToken = new Map<string, Api.User>();
  private readonly usersByContact = new Map<string, Api.User>();
  private readonly failureCounts = new Map<string, number>();

  startSession(
    contact: string,
    refreshToken = generateClientId(),
  ): Api.AuthSession {
    const user = this.usersByContact.get(contact) ?? {
      id: generateClientId(),
      contact,
    };
    const accessToken = generateClientId();
    this.usersByContact.set(contact, user);
    this.usersByAccessToken.set(accessToken, user);
    this.usersByRefreshToken.set(refreshToken, user);
    return {user, accessToken, refreshToken};
  }

  verifyCode({contact, code}: Api.CodeVerification): Api.AuthSession {
    const failureCount = this.failureCounts.get(contact) ?? 0;
    if (failureCount >= MAX_FAILURE_COUNT) {
      throw createApiError('rate_limited', {
        retryAfterSeconds: COOLDOWN_SECONDS,
      });
    }
    if (code !== SIGN_IN_CODE) {
      this.failureCounts.set(contact, failureCount + 1);
      throw createApiError('invalid_code');
    }
    return this.startSession(contact);
  }

  refreshSession(refreshToken: string): Api.AuthSession {
    const {contact} = requireUser(this.usersByRefreshToken.get(refreshToken));
    return this.startSession(contact, refreshToken);
  }

  getUser(accessToken: string): Api.User {
    return requireUser(this.usersByAccessToken.get(accessToken));
  }
}

function requireUser(user: Api.User | undefined): Api.User {
  if (!user) {
    throw createApiError('invalid_token');
  }
  return user;
}

export const authRoutes = [
  defineRoute<Api.RequestCodeData, Sessions>(
    'POST',
    '/auth/request-code',
    () => undefined,
  ),
  defineRoute<Api.VerifyCodeData, Sessions>(
    'POST',
    '/auth/verify',
    (sessions, {body}) => sessions.verifyCode(body),
  ),
  defineRoute<Api.RefreshSessionData, Sessions>(
    'POST',
    '/auth/refresh',
    (sessions, {body}) => sessions.refreshSession(body.refreshToken),
  ),
  defineRoute<Api.SignOutData, Sessions>(
    'POST',
    '/auth/sign-out',
    (sessions, {body}) => {
      sessions.usersByRefreshToken.delete(body.refreshToken);
    },
  ),
];
