import type {
  AuditEvent,
  Business,
  Buyer,
  Member,
  ReviewItem,
  Truckload,
} from '../../src/api/generated';
import type {LedgerRecord} from '../../src/types/ledger';
import {createApiError} from './errors';

interface RowByTable {
  members: Member;
  buyers: Buyer;
  records: LedgerRecord;
  auditEvents: AuditEvent;
  truckloads: Truckload;
  reviewItems: ReviewItem;
}

type TableName = keyof RowByTable;

type Tables = {[Name in TableName]?: Record<string, RowByTable[Name]>};

/** Immutable, so that a refused request is rolled back by discarding its transaction. */
export interface BusinessState {
  business: Business;
  tables: Tables;
}

/** One user's request to one business. */
export class Transaction {
  readonly startedAt = new Date().toISOString();
  /** The version of every row that this transaction writes. */
  readonly version: number;

  constructor(
    public state: BusinessState,
    readonly userId: string,
  ) {
    this.version = state.business.version + 1;
  }

  get business(): Business {
    return this.state.business;
  }

  listRows<Name extends TableName>(table: Name): RowByTable[Name][] {
    return Object.values(this.state.tables[table] ?? {});
  }

  findRow<Name extends TableName>(
    table: Name,
    id: string,
  ): RowByTable[Name] | undefined {
    return this.state.tables[table]?.[id];
  }

  getRow<Name extends TableName>(table: Name, id: string): RowByTable[Name] {
    const row = this.findRow(table, id);
    if (!row) {
      throw createApiError('not_found');
    }
    return row;
  }

  saveRow<Name extends TableName, Row extends RowByTable[Name]>(
    table: Name,
    row: Row,
  ): Row {
    const savedRow = {...row, version: this.version};
    const {tables} = this.state;
    this.state = {
      business: this.updateBusiness({}),
      tables: {...tables, [table]: {...tables[table], [row.id]: savedRow}},
    };
    return savedRow;
  }

  /** Calls `insertRow` unless `clientId` is already stored or reserved by a review item. */
  insertOnce<Row>(
    clientId: string,
    storedRow: Row | undefined,
    insertRow: () => Row,
  ): Row {
    if (!storedRow && this.findRow('reviewItems', clientId)) {
      throw createApiError('review_item_exists');
    }
    return storedRow ?? insertRow();
  }

  updateBusiness(changes: Partial<Business>): Business {
    const business = {...this.business, ...changes, version: this.version};
    this.state = {...this.state, business};
    return business;
  }

  findActiveMember(): Member | undefined {
    return this.listRows('members').find(
      ({userId, status}) => userId === this.userId && status === 'active',
    );
  }

  requireOwner(): void {
    if (this.findActiveMember()?.role !== 'owner') {
      throw createApiError('owner_required');
    }
  }
}
