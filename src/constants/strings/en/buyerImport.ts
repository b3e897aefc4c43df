import type {
  ImportErrorCode,
  ImportFileErrorReason,
} from '../../../api/generated';

export const buyerImport = {
  title: 'Import buyers',
  introTitle: 'Bring in your old ledger',
  intro:
    'Fill in the template, or use your own Excel or WPS sheet with one buyer per row. You check every row before anything is saved.',
  getTemplate: 'Get the template',
  templateName: 'Buyer import template',
  chooseFile: 'Choose a file',
  changeFile: 'Change file',
  fileLimits: '.xlsx, .xls or .csv, up to 5 MB and 10,000 rows',
  columnsTitle: 'Columns, in any order',
  columns: {
    name: 'Name',
    phone: 'Phone',
    debt: 'Debt',
    deposit: 'Deposit',
    date: 'Date',
    note: 'Note',
  },
  columnHints: {
    name: 'Required. A buyer you already have is skipped.',
    phone: 'Optional',
    debt: 'What the buyer owes, in yuan: 1200.50',
    deposit: 'What the buyer has paid ahead, in yuan',
    date: 'When the debt began: 2026-12-28. Empty means today.',
    note: 'Optional',
  },
  reading: 'Reading the file…',
  rowCount_one: '{{count}} row',
  rowCount_other: '{{count}} rows',
  rowNumber: 'Row',
  filters: {
    error: 'Errors {{rowCount}}',
    new: 'New {{rowCount}}',
    existing: 'Skipped {{rowCount}}',
  },
  existingNotice:
    'You already have these buyers, or imported them before. Their details and balances stay as they are.',
  ignoredColumns: 'Columns left out: {{names}}',
  ignoredAmountColumns:
    'Columns left out: {{names}}. To import the amounts in one, change its header to Debt or Deposit.',
  ignoredSheets: 'Sheets left out: {{names}}',
  fixErrors_one: 'Fix {{count}} row, then choose the file again',
  fixErrors_other: 'Fix {{count}} rows, then choose the file again',
  nothingNew: 'No new buyers in this file',
  ready_one: '{{count}} buyer ready to add',
  ready_other: '{{count}} buyers ready to add',
  confirm: 'Import',
  imported_one: '{{count}} buyer imported',
  imported_other: '{{count}} buyers imported',
  importedBalances: 'Opening debt {{debt}}\nOpening deposit {{deposit}}',
  rowError: 'Row {{rowNumber}}: {{cause}}',
  cellError: 'Row {{rowNumber}}, {{column}}: {{cause}}',
  rowErrors: {
    missing_name: 'the name is missing.',
    duplicate_name: '“{{value}}” is also in an earlier row.',
    possible_total:
      '“{{value}}” looks like a total. Delete the row, or move it up if it is a buyer.',
    text_too_long:
      'too long. Names and phones take 40 characters, notes take 200.',
    invalid_amount: '“{{value}}” is not an amount.',
    ambiguous_amount: '“{{value}}” is unclear. Write it like 1200.50.',
    negative_amount:
      '“{{value}}” is negative. Money owed goes under Debt, money paid ahead under Deposit.',
    amount_too_large: '“{{value}}” is over ¥9,999,999.99.',
    invalid_date: '“{{value}}” is not a date. Write it like 2026-12-28.',
    ambiguous_date: '“{{value}}” is unclear. Write it like 2026-12-28.',
    future_date: '“{{value}}” is after today.',
    scientific_notation:
      '“{{value}}” has lost digits. Format the cell as text and type it again.',
    formula_without_value: 'the formula has no result. Type the value instead.',
    too_many_cells:
      'more cells than the header has. Remove commas from amounts such as 1,200.',
  } satisfies Record<ImportErrorCode, string>,
  fileTooLarge: 'This file is over 5 MB. Split it, or remove its pictures.',
  fileErrors: {
    unsupported_format: 'This is not an .xlsx, .xls or .csv file.',
    unreadable:
      "This file can't be opened. Remove any password and save it again as .xlsx.",
    sheet_too_large:
      'This sheet has too many cells. Copy just the buyers into the template.',
    no_header_row:
      'No header row was found. Put Name above the buyers, or use the template.',
    duplicate_column: 'Two columns are headed {{column}}. Keep only one.',
    too_many_rows: 'This file has over 10,000 buyers. Split it into several.',
    no_rows: 'There are no buyers below the header row.',
    rows_have_errors: 'Some rows have errors, so nothing was imported.',
  } satisfies Record<ImportFileErrorReason, string>,
};
