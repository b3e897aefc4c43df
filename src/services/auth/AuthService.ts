import {createApi, type TokenSource} from '../../api/client';
import {ConnectionError, hasErrorCode} from '../../api/errors';
import type {AuthSession, StallbookApi} from '../../api/generated';
import type {JsonStorage} from '../../storage/JsonStorage';
import {storageKeys, type StorageScope} from '../../storage/keys';
import {
  createSessionStore,
  type SelectedBusiness,
  type Session,
  type SessionNotice,
  type SessionStore,
} from '../../store/sessionStore';
import type {AppDependencies} from '../../types/dependencies';
import {createMutex} from '../../utils/createMutex';

/** Owns the signed-in user, their tokens and their selected business. */
export class AuthService {
  private readonly anonymousApi: StallbookApi;
  private readonly runExclusive = createMutex();
  private pendingRefresh: Promise<void> | null = null;

  private constructor(
    private readonly dependencies: AppDependencies,
    private readonly storage: JsonStorage,
    readonly store: SessionStore,
  ) {
    this.anonymousApi = createApi({
      baseUrl: dependencies.apiBaseUrl,
      httpAdapter: dependencies.network.httpAdapter,
    });
  }

  static async open(
    dependencies: AppDependencies,
    storage: JsonStorage,
  ): Promise<AuthService> {
    const session = await storage.read<Session>(storageKeys.session);
    return new AuthService(dependencies, storage, createSessionStore(session));
  }

  /** The client stops working when `userId` signs out, so it never uses another user's token. */
  createUserApi(userId: string, businessId?: string): StallbookApi {
    const tokens: TokenSource = {
      getAccessToken: () => this.getAccessToken(userId),
      refreshAccessToken: refusedToken =>
        this.refreshAccessToken(userId, refusedToken),
    };
    const {apiBaseUrl, network} = this.dependencies;
    return createApi({
      baseUrl: apiBaseUrl,
      httpAdapter: network.httpAdapter,
      tokens,
      businessId,
    });
  }

  /** Returns an empty token, which the server refuses, if `userId` is not signed in. */
  getAccessToken(userId: string): string {
    return this.getSession(userId)?.accessToken ?? '';
  }

  async requestCode(contact: string): Promise<void> {
    await this.anonymousApi.requestCode({body: {contact}});
  }

  async signIn(contact: string, code: string): Promise<void> {
    const {data} = await this.anonymousApi.verifyCode({body: {contact, code}});
    await this.runExclusive(() =>
      this.saveSession({...data, business: null}, null),
    );
  }

  /** Clears the user's cached ledgers. Queue entries and drafts stay on the device. */
  async signOut(): Promise<void> {
    const {session} = this.store.getState();
    if (!session) {
      return;
    }
    await this.updateSession(session.user.id, () => null);
    // Offline, the deleted refresh token cannot be revoked; it expires unused.
    this.anonymousApi
      .signOut({body: {refreshToken: session.refreshToken}})
      .catch(() => undefined);
    await this.storage.removeByPrefix(
      storageKeys.userLedgersPrefix(session.user.id),
    );
    await this.storage.removeByPrefix(
      storageKeys.userPrintJobsPrefix(session.user.id),
    );
  }

  selectBusiness(
    userId: string,
    business: SelectedBusiness | null,
  ): Promise<void> {
    return this.updateSession(userId, session => ({...session, business}));
  }

  /** Keeps the session's copy of the name current. Does nothing if another business is selected. */
  updateBusinessName(
    userId: string,
    {id, name}: SelectedBusiness,
  ): Promise<void> {
    return this.runExclusive(async () => {
      const session = this.getSession(userId);
      if (session?.business?.id === id && session.business.name !== name) {
        await this.saveSession({...session, business: {id, name}}, null);
      }
    });
  }

  /** Leaves a business from which the user was removed. Its queue entries stay on the device. */
  async leaveBusiness(scope: StorageScope): Promise<void> {
    const business = this.getSession(scope.userId)?.business;
    if (business?.id === scope.businessId) {
      await this.updateSession(
        scope.userId,
        session => ({...session, business: null}),
        {
          type: 'removed',
          businessId: business.id,
          businessName: business.name,
        },
      );
    }
    await this.storage.removeByPrefix(storageKeys.ledgerPrefix(scope));
    await this.storage.removeByPrefix(storageKeys.printJobsPrefix(scope));
  }

  private getSession(userId: string): Session | null {
    const {session} = this.store.getState();
    return session?.user.id === userId ? session : null;
  }

  private async refreshAccessToken(
    userId: string,
    refusedToken: string,
  ): Promise<void> {
    const session = this.getSession(userId);
    if (!session) {
      throw new ConnectionError(`userId=${userId} is signed out`);
    }
    if (session.accessToken === refusedToken) {
      this.pendingRefresh ??= this.requestNewTokens(session).finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
  }

  private async requestNewTokens(session: Session): Promise<void> {
    const tokens = await this.fetchTokens(session.refreshToken);
    await this.runExclusive(async () => {
      const {session: currentSession, notice} = this.store.getState();
      if (currentSession?.refreshToken !== session.refreshToken) {
        return;
      }
      if (tokens) {
        await this.saveSession({...currentSession, ...tokens}, notice);
      } else {
        await this.saveSession(null, {type: 'session_expired'});
      }
    });
  }

  /** Resolves with null if the server refuses `refreshToken`. */
  private async fetchTokens(refreshToken: string): Promise<AuthSession | null> {
    try {
      const {data} = await this.anonymousApi.refreshSession({
        body: {refreshToken},
      });
      return data;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) {
        return null;
      }
      // An `ApiError` would be taken for the answer to the request that needed the token.
      throw new ConnectionError(`Token refresh failed: ${String(error)}`);
    }
  }

  /** Does nothing if `userId` has signed out in the meantime. */
  private updateSession(
    userId: string,
    update: (session: Session) => Session | null,
    notice: SessionNotice | null = null,
  ): Promise<void> {
    return this.runExclusive(async () => {
      const session = this.getSession(userId);
      if (session) {
        await this.saveSession(update(session), notice);
      }
    });
  }

  private async saveSession(
    session: Session | null,
    notice: SessionNotice | null,
  ): Promise<void> {
    await this.storage.write({[storageKeys.session]: session});
    this.store.setState({session, notice});
  }
}
