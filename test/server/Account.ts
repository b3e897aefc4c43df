import {createApi} from '../../src/api/client';
import type * as Api from '../../src/api/generated';
import type {SelectedBusiness} from '../../src/store/sessionStore';
import {generateClientId} from '../../src/utils/ids';
import {
  buildBuyerOperation,
  buildDepositOperation,
  buildRepaymentOperation,
  buildSaleOperation,
  buildTruckloadOperation,
} from '../factories';
import {API_BASE_URL, FakeNetwork} from './FakeNetwork';
import {InMemoryServer} from './InMemoryServer';
import type {Transaction} from './Transaction';

type BuyerReference = Pick<Api.Buyer, 'id'>;

/** A member who calls the in-memory server directly, to set up and to inspect a test's business. */
export class Account {
  readonly user: Api.User;
  readonly api: Api.StallbookApi;

  private constructor(
    readonly server: InMemoryServer,
    readonly business: SelectedBusiness,
    contact: string,
  ) {
    this.user = server.sessions.startSession(contact).user;
    this.api = createApi({
      baseUrl: API_BASE_URL,
      httpAdapter: new FakeNetwork(server).adapter.httpAdapter,
      businessId: business.id,
      tokens: {
        getAccessToken: () => server.sessions.startSession(contact).accessToken,
        refreshAccessToken: async () => undefined,
      },
    });
  }

  /** Returns the Owner of a new business on a new server. */
  static async createOwner(): Promise<Account> {
    const business = {id: generateClientId(), name: 'Green Valley Produce'};
    const owner = new Account(
      new InMemoryServer(),
      business,
      'owner@example.com',
    );
    await owner.api.createBusiness({
      body: {
        clientId: business.id,
        name: business.name,
        ownerDisplayName: 'Owner',
      },
    });
    return owner;
  }

  async addMember(
    role: Api.Role = 'clerk',
    displayName = 'Morning clerk',
  ): Promise<Account> {
    const contact = `member${this.readRows().listRows('members').length}@example.com`;
    const member = new Account(this.server, this.business, contact);
    const {data} = await this.api.createInvite({
      path: {businessId: this.business.id},
      body: {contact, role, displayName},
    });
    await member.api.acceptInvite({path: {memberId: data.id}});
    return member;
  }

  /** Returns the server's current rows, for assertions. */
  readRows(): Pick<
    Transaction,
    'business' | 'listRows' | 'getRow' | 'findActiveMember'
  > {
    return this.server.runTransaction(
      this.business.id,
      this.user.id,
      transaction => transaction,
    );
  }

  async createBuyer(name?: string): Promise<Api.Buyer> {
    const {request} = buildBuyerOperation(name ? {name} : {});
    return (await this.api.createBuyer({body: request})).data;
  }

  async createTruckload(
    fields?: Partial<Api.TruckloadCreate>,
  ): Promise<Api.Truckload> {
    const {request} = buildTruckloadOperation(fields);
    return (await this.api.createTruckload({body: request})).data;
  }

  async createSale(
    buyer: BuyerReference | null,
    fields?: Partial<Api.SaleCreate>,
  ): Promise<Api.Sale> {
    const {request} = buildSaleOperation(buyer, fields);
    return (await this.api.createSale({body: request})).data;
  }

  async createRepayment(
    buyer: BuyerReference,
    fields?: Partial<Api.RepaymentCreate>,
  ): Promise<Api.Repayment> {
    const {request} = buildRepaymentOperation(buyer, fields);
    return (await this.api.createRepayment({body: request})).data;
  }

  async createDeposit(
    buyer: BuyerReference,
    fields?: Partial<Api.DepositCreate>,
  ): Promise<Api.Deposit> {
    const {request} = buildDepositOperation(buyer, fields);
    return (await this.api.createDeposit({body: request})).data;
  }
}
