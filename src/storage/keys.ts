export interface StorageScope {
  userId: string;
  businessId: string;
}

function formatScope({businessId, userId}: StorageScope): string {
  return `${businessId}:${userId}`;
}

/** Every storage key. A prefix is followed by the id of a row or an entry. */
export const storageKeys = {
  schemaVersion: 'schemaVersion',
  session: 'session',
  language: 'language',
  provisionalCount: 'provisionalCount',
  printSettings: 'printSettings',
  printJobsPrefix: (scope: StorageScope) =>
    `printJob:${scope.userId}:${scope.businessId}:`,
  userPrintJobsPrefix: (userId: string) => `printJob:${userId}:`,
  countedCash: (businessId: string, date: string) =>
    `countedCash:${businessId}:${date}`,
  ledgerPrefix: (scope: StorageScope) =>
    `ledger:${scope.userId}:${scope.businessId}:`,
  userLedgersPrefix: (userId: string) => `ledger:${userId}:`,
  queuePrefix: (scope: StorageScope) => `queue:${formatScope(scope)}:`,
  businessQueuesPrefix: (businessId: string) => `queue:${businessId}:`,
  allQueuesPrefix: 'queue:',
  buyerIdMappings: (businessId: string) => `buyerIdMappings:${businessId}`,
  unansweredWrite: (scope: StorageScope, subject: string) =>
    `unansweredWrite:${formatScope(scope)}:${subject}`,
  saleDrafts: (scope: StorageScope) => `saleDrafts:${formatScope(scope)}`,
};
