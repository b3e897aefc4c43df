import type {documents as english} from '../en/documents';
import type {ChineseStrings} from '../types';

export const documents: ChineseStrings<typeof english> = {
  issuedOn: '出单日期 {{date}}',
  shareImage: '发图片',
  shareSpreadsheet: '发表格',
  shareFailed: '没发出去，请再试一次。',
  offline: '没有网络，这些数字可能不是最新的。',
  unsynced_other: '本机还有 {{count}} 笔没同步，暂时没算在里面。',
  incomplete_other: '数据不全：还有 {{count}} 笔未同步，没算在里面。',
  spreadsheetNeedsSync: '同步完才能发表格。',
  rowLimit: {
    image: '太长了，一张图片放不下',
    print: '太长了，小票打不下',
    message: '最多 {{maxRowCount}} 行，这张单有 {{rowCount}} 行。',
    messageWithSpreadsheet:
      '最多 {{maxRowCount}} 行，这张单有 {{rowCount}} 行。可以发表格（.xlsx），或者把日期选短一些。',
  },
};
