import type {OtherOperation, RecordOperation} from '../../src/types/queue';

/** What really happened in a run, recorded outside the code under test. */
export class Observations {
  /** Every entry that reached a device's storage, by `clientId`. */
  readonly savedOperations = new Map<
    string,
    RecordOperation | OtherOperation
  >();
  /** The `clientId` of every online create, whether or not it was answered. */
  readonly onlineClientIds = new Set<string>();
  /** The business version that created each row, also where the device lost the response. */
  readonly creationVersions = new Map<string, number>();
  /** Failures found in callbacks, where the code under test would catch a thrown error. */
  readonly violations: unknown[] = [];
  readonly eventCounts = new Map<string, number>();

  countEvent(name: string): void {
    this.eventCounts.set(name, (this.eventCounts.get(name) ?? 0) + 1);
  }

  collectViolation(assertCondition: () => void): void {
    try {
      assertCondition();
    } catch (error) {
      this.violations.push(error);
    }
  }

  throwFirstViolation(): void {
    if (this.violations.length > 0) {
      throw this.violations[0];
    }
  }
}
