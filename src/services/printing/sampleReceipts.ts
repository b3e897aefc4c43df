import type {TFunction} from 'i18next';
import type {Business, SaleCreate} from '../../api/generated';
import {MAX_AMOUNT} from '../../constants/limits';
import {formatYuan} from '../../ledger/money';
import {buildPendingRecord} from '../../ledger/pendingRecords';
import type {ReceiptDocument} from '../../types/receipt';
import {buildRecordReceipt} from './buildRecordReceipt';
import {
  BLANK_LINE,
  buildFooter,
  buildHeader,
  buildTotalRow,
  DIVIDER,
  type ReceiptBusiness,
} from './receiptBlocks';

const SAMPLE_ID = 'sample';

/** Shows whether the printer agrees with `columnCount` and has a GBK font. */
export function buildTestReceipt(
  business: ReceiptBusiness,
  columnCount: number,
  t: TFunction,
): ReceiptDocument {
  return [
    ...buildHeader(business, t('receipts.test.title')),
    BLANK_LINE,
    {
      type: 'row',
      label: t('receipts.test.columnCount'),
      value: String(columnCount),
    },
    {type: 'text', text: ''.padEnd(columnCount, '1234567890')},
    {type: 'text', text: '|<'.padEnd(columnCount - 2, '-') + '>|'},
    {type: 'text', text: t('receipts.test.rulerHint')},
    DIVIDER,
    {
      type: 'row',
      label: t('receipts.test.chineseSample'),
      value: formatYuan(100),
    },
    {type: 'text', text: t('receipts.test.chineseHint')},
    DIVIDER,
    buildTotalRow(t('receipts.test.tall'), MAX_AMOUNT),
    ...buildFooter(business),
  ];
}

/** A typical sale on credit, for the paper preview. */
export function buildPreviewReceipt(
  business: Business,
  clerkName: string,
  time: number,
  t: TFunction,
): ReceiptDocument {
  const sale = buildPendingRecord(
    {
      type: 'sale',
      request: buildSampleRequest(t),
      id: SAMPLE_ID,
      sequence: 0,
      state: 'queued',
      createdBy: SAMPLE_ID,
      createdAt: new Date(time).toISOString(),
    },
    business.id,
    {debtBalance: 320_560, depositBalance: 0, openSales: []},
  );
  const buyerName = t('receipts.sample.buyer');
  return buildRecordReceipt(
    {...sale, receiptNo: business.nextReceiptNo},
    {business, buyerName, clerkName, isReprint: false},
    t,
  );
}

function buildSampleRequest(t: TFunction): SaleCreate {
  return {
    clientId: SAMPLE_ID,
    deviceId: SAMPLE_ID,
    buyerId: SAMPLE_ID,
    lines: [
      {
        product: t('receipts.sample.firstProduct'),
        qty: '120.5',
        unit: t('receipts.sample.firstUnit'),
        unitPrice: 420,
      },
      {
        product: t('receipts.sample.secondProduct'),
        qty: '8',
        unit: t('receipts.sample.secondUnit'),
        unitPrice: 6_800,
      },
    ],
    total: 105_010,
    paidNow: 30_000,
    paymentMethod: 'cash',
    depositUsed: 0,
  };
}
