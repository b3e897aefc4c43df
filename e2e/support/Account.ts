import axios, {getAdapter} from 'axios';
import {randomUUID} from 'node:crypto';
import {Agent} from 'node:http';
import {createApi} from '../../src/api/client';
import {API_URL} from './createConfig';

// Node and uvicorn both drop an idle connection after 5 s, so reusing one can fail.
axios.defaults.httpAgent = new Agent({keepAlive: false});

const apiOptions = {baseUrl: API_URL, httpAdapter: getAdapter('http')};

export function generateContact() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export async function fetchLatestCode(contact) {
  const {data} = await axios.get(`${API_URL}/dev/latest-code`, {
    params: {contact},
  });
  return data.code;
}

function buildRecordBody(buyer, fields) {
  return {
    clientId: randomUUID(),
    deviceId: 'test-7f3a',
    buyerId: buyer?.id,
    ...fields,
  };
}

/** A user who calls the real API directly, to set up and to inspect a test's business. */
export class Account {
  constructor(session, business) {
    this.session = session;
    this.contact = session.user.contact;
    this.business = business;
    const tokens = {
      getAccessToken: () => session.accessToken,
      refreshAccessToken: async () => {},
    };
    this.api = createApi({...apiOptions, tokens, businessId: business?.id});
  }

  static async signIn(contact = generateContact()) {
    const api = createApi(apiOptions);
    await api.requestCode({body: {contact}});
    const {data} = await api.verifyCode({
      body: {contact, code: await fetchLatestCode(contact)},
    });
    return new Account(data);
  }

  /** Returns this user as the Owner of a new business. */
  async createBusiness(
    name = 'Green Valley Produce',
    ownerDisplayName = 'Owner',
  ) {
    const {data} = await this.api.createBusiness({
      body: {clientId: randomUUID(), name, ownerDisplayName},
    });
    return new Account(this.session, data);
  }

  async addMember(role = 'clerk', displayName = 'Morning clerk') {
    const user = await Account.signIn();
    const {data} = await this.api.createInvite({
      path: {businessId: this.business.id},
      body: {contact: user.contact, role, displayName},
    });
    await user.api.acceptInvite({path: {memberId: data.id}});
    return new Account(user.session, this.business);
  }

  async createBuyer(name = 'Buyer A', fields = {}) {
    const {data} = await this.api.createBuyer({
      body: {clientId: randomUUID(), name, ...fields},
    });
    return data;
  }

  async createSale(buyer, fields) {
    const defaults = {
      lines: [],
      paidNow: 0,
      depositUsed: 0,
      paymentMethod: fields.paidNow ? 'cash' : null,
    };
    const {data} = await this.api.createSale({
      body: buildRecordBody(buyer, {...defaults, ...fields}),
    });
    return data;
  }

  async createRepayment(buyer, fields) {
    const {data} = await this.api.createRepayment({
      body: buildRecordBody(buyer, {method: 'cash', ...fields}),
    });
    return data;
  }

  async createDeposit(buyer, fields) {
    const {data} = await this.api.createDeposit({
      body: buildRecordBody(buyer, {method: 'cash', ...fields}),
    });
    return data;
  }

  async createTruckload(fields = {}) {
    const defaults = {
      plate: '鲁V·3K582',
      supplier: 'Shouguang Farm',
      arrivedOn: '2027-01-07',
    };
    const {data} = await this.api.createTruckload({
      body: {clientId: randomUUID(), ...defaults, ...fields},
    });
    return data;
  }

  async getBuyer(buyer) {
    const {data} = await this.api.getBuyer({path: {buyerId: buyer.id}});
    return data;
  }

  /** Returns the rows of a report, newest first. */
  async listRecords(tab = 'sales') {
    const {data} = await this.api.getReport({path: {tab}});
    return data.rows;
  }
}
