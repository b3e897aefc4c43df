import {businessRoutes, userRoutes} from './businesses';
import {buyerRoutes} from './buyers';
import {createApiError} from './errors';
import {queryRoutes} from './queries';
import {recordRoutes} from './records';
import {reviewRoutes} from './reviews';
import {findHandler, type HttpRequest} from './routing';
import {authRoutes, Sessions} from './Sessions';
import {Transaction, type BusinessState} from './Transaction';
import {truckloadRoutes} from './truckloads';

const memberRoutes = [
  ...businessRoutes,
  ...buyerRoutes,
  ...recordRoutes,
  ...truckloadRoutes,
  ...reviewRoutes,
  ...queryRoutes,
];

/**
 * The API in memory, reached through `FakeNetwork`. Routes that it lacks, such as statements and
 * exports, answer `method_not_allowed`; a test supplies their response with an interceptor.
 */
export class InMemoryServer {
  readonly sessions = new Sessions();
  readonly businesses = new Map<string, BusinessState>();
  readonly commitListeners = new Set<() => void>();

  /** Returns the response body, or throws an `ApiError`. */
  handleRequest(request: HttpRequest): unknown {
    const authHandler = findHandler(authRoutes, request);
    if (authHandler) {
      return authHandler(this.sessions);
    }
    const userHandler = findHandler(userRoutes, request);
    if (userHandler) {
      return userHandler({
        server: this,
        user: this.sessions.getUser(request.accessToken),
      });
    }
    const memberHandler = findHandler(memberRoutes, request);
    if (!memberHandler) {
      throw createApiError('method_not_allowed');
    }
    return this.runAsMember(
      request.businessId,
      request.accessToken,
      memberHandler,
    );
  }

  runAsMember<Result>(
    businessId: string,
    accessToken: string,
    run: (transaction: Transaction) => Result,
  ): Result {
    const user = this.sessions.getUser(accessToken);
    return this.runTransaction(businessId, user.id, transaction => {
      if (!transaction.findActiveMember()) {
        throw createApiError('not_a_member');
      }
      return run(transaction);
    });
  }

  runTransaction<Result>(
    businessId: string,
    userId: string,
    run: (transaction: Transaction) => Result,
  ): Result {
    const state = this.businesses.get(businessId);
    if (!state) {
      throw createApiError('not_a_member');
    }
    const transaction = new Transaction(state, userId);
    const result = run(transaction);
    if (transaction.state !== state) {
      this.businesses.set(businessId, transaction.state);
      this.commitListeners.forEach(listener => listener());
    }
    return result;
  }
}
