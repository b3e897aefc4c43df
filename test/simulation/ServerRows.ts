import type * as Api from '../../src/api/generated';
import type {LedgerRecord} from '../../src/types/ledger';

/** Every row of the business at one version, read from the change feed without faults. */
export class ServerRows {
  readonly buyers = new Map<string, Api.Buyer>();
  readonly records = new Map<string, LedgerRecord>();
  readonly truckloads = new Map<string, Api.Truckload>();
  readonly reviewItems = new Map<string, Api.ReviewItem>();
  /** The first `netAmount` seen for each settlement of each truckload. */
  private readonly settledAmounts = new Map<string, number>();
  /** The records that the last non-empty pull changed. */
  recentRecords: LedgerRecord[] = [];
  nextReceiptNo = 1;
  version = 0;

  constructor(readonly api: Api.StallbookApi) {}

  async pullChanges(): Promise<void> {
    const {data} = await this.api.getChanges({query: {since: this.version}});
    data.buyers.forEach(row => this.buyers.set(row.id, row));
    data.records.forEach(row => this.records.set(row.id, row));
    data.truckloads.forEach(row => this.truckloads.set(row.id, row));
    data.truckloads.forEach(row => this.recordSettlement(row));
    data.reviewItems.forEach(row => this.reviewItems.set(row.id, row));
    if (data.records.length > 0) {
      this.recentRecords = data.records;
    }
    this.nextReceiptNo = data.business.nextReceiptNo;
    this.version = data.cursor;
  }

  recordSettlement(truckload: Api.Truckload): void {
    if (truckload.settledAt && this.getSettledAmount(truckload) === undefined) {
      this.settledAmounts.set(
        truckload.id + truckload.settledAt,
        truckload.netAmount,
      );
    }
  }

  getSettledAmount(truckload: Api.Truckload): number | undefined {
    return this.settledAmounts.get(truckload.id + truckload.settledAt);
  }
}
