export const dailySummary = {
  title: 'Daily summary',
  day: 'Day',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  unsynced_one:
    '1 record on this device is not synced, so it is not counted here.',
  unsynced_other:
    '{{count}} records on this device are not synced, so they are not counted here.',
  figures: {
    newCredit: 'New credit',
    repayments: 'Repayments',
    deposits: 'Deposits',
    writeOffs: 'Write-offs',
    creditNotes: 'Credit notes',
    depositRefunds: 'Deposit refunds',
    depositUsed: 'Paid from deposit',
  },
  saleCount_one: '{{count}} sale',
  saleCount_other: '{{count}} sales',
  collected: {
    title: 'Collected',
    byClerk: 'By clerk',
    paidOutByTransfer: 'Paid out by transfer',
  },
  cash: {
    title: 'Cash drawer',
    collected: 'Cash collected',
    paidOut: 'Cash paid out',
    expected: 'Expected cash',
    counted: 'Counted cash',
    notCounted: 'Not counted yet',
    over: 'Over',
    short: 'Short',
    balanced: 'Balanced',
    count: 'Count cash',
    recount: 'Count again',
    hint: 'Leave out the change you started the day with. The count stays on this device.',
  },
  chart: {
    title: '30-day sales',
    empty: 'No sales in these 30 days',
  },
  products: {
    title: 'Top products',
    empty: 'No products were sold on this day',
  },
  debt: {
    title: 'Current debt',
    range: '{{minDays}}-{{maxDays}} days',
    openRange: 'Over {{dayCount}} days',
    empty: 'Nobody owes anything',
  },
};
