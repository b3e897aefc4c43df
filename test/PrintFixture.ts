import type {Buyer, Sale} from '../src/api/generated';
import {createI18n} from '../src/services/createI18n';
import {
  openAppServices,
  type AppServices,
} from '../src/services/openAppServices';
import {
  openBusinessServices,
  type BusinessServices,
} from '../src/services/openBusinessServices';
import type {DisplayRecord} from '../src/types/ledger';
import {buildSaleOperation} from './factories';
import {FAKE_PRINTER_TARGET} from './FakePrinter';
import {Account} from './server/Account';
import {TestDevice} from './TestDevice';

export function advanceTime(durationMs = 1_000) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** The app's services with a chosen printer and three synced sales. It needs fake timers. */
export class PrintFixture {
  readonly device: TestDevice;
  app!: AppServices;
  services!: BusinessServices;
  private controller = new AbortController();

  private constructor(
    readonly owner: Account,
    readonly buyer: Buyer,
    readonly sales: Sale[],
  ) {
    this.device = TestDevice.createSignedIn(owner);
  }

  static async create() {
    const owner = await Account.createOwner();
    const buyer = await owner.createBuyer();
    const fixture = new PrintFixture(owner, buyer, [
      await owner.createSale(buyer),
      await owner.createSale(buyer),
      await owner.createSale(buyer),
    ]);
    await fixture.restartApp();
    await fixture.printing.updateSettings({target: FAKE_PRINTER_TARGET});
    await advanceTime();
    fixture.printer.connectCount = 0;
    return fixture;
  }

  get printer() {
    return this.device.printer;
  }

  get printing() {
    return this.services.printing;
  }

  stopApp() {
    this.controller.abort();
  }

  async restartApp() {
    const {user, business} = this.owner;
    this.stopApp();
    this.controller = new AbortController();
    this.app = await openAppServices(
      this.device.dependencies,
      createI18n('en'),
    );
    this.services = await openBusinessServices(
      this.app,
      {userId: user.id, businessId: business.id},
      this.controller.signal,
    );
    await advanceTime();
  }

  async printRecords(records: DisplayRecord[], durationMs?: number) {
    const batchId = this.printing.queue.printRecords(records, {
      isReprint: false,
    });
    await advanceTime(durationMs);
    return batchId;
  }

  saveSale() {
    return this.services.queue.saveRecord(buildSaleOperation(this.buyer));
  }

  listJobs() {
    return this.printing.store.getState().jobs;
  }

  listJobStates() {
    return this.listJobs().map(job => job.state);
  }

  async retryJobs() {
    this.printing.queue.retryJobs(this.listJobs());
    await advanceTime();
  }

  listPrintedNos() {
    return this.printer
      .getReceiptTexts()
      .map(text => /No\.\d+|P-\w+-\d+/.exec(text)?.[0]);
  }

  listAuditedNos() {
    return this.owner
      .readRows()
      .listRows('auditEvents')
      .flatMap(event => event.details.printedNo ?? []);
  }

  /** The next receipt stays in the printer until the returned function is called. */
  pausePrinter() {
    let resumePrinter!: () => void;
    const resumption = new Promise<void>(resolve => (resumePrinter = resolve));
    this.printer.onReceipt = jest.fn().mockReturnValueOnce(resumption);
    return resumePrinter;
  }

  runOutOfPaperAt(lastReceiptIndex: number) {
    this.printer.onReceipt = receiptIndex => {
      if (receiptIndex === lastReceiptIndex) {
        this.printer.status = 'paper_out';
      }
    };
  }
}
