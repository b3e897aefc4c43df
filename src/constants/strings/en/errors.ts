import type {ErrorCode} from '../../../api/generated';

export const errors = {
  connection: "Can't reach server",
  storage:
    "Couldn't use this device's storage. Free up some space, then try again.",
  unknown: 'Something went wrong. Try again.',
  outcomeUnknown:
    "Can't reach server. This may already be saved, so tap Retry to find out.",
  required: 'Fill this in',
  tooLong: 'Use at most {{maxLength}} characters',
  amountRequired: 'Enter an amount',
  amountTooLarge: 'The most you can enter is ¥9,999,999.99',
  api: {
    invalid_code: 'Wrong or expired code',
    invalid_token: 'Your sign-in has expired. Sign in again.',
    not_a_member: 'You are not a member of this business',
    owner_required: 'Only the Owner can do this',
    not_found: 'This no longer exists',
    method_not_allowed: 'Update the app to do this',
    insufficient_deposit: "The buyer's deposit is not enough",
    negative_deposit_balance:
      'This money has already been spent from the deposit',
    sale_has_allocations:
      'A repayment covers this sale. Void the repayment first.',
    record_has_credit_notes:
      'A credit note depends on this record. Void the credit note first.',
    credit_exceeds_sale: 'That is more than can be credited on this sale',
    record_already_void: 'This record is already void',
    duplicate_buyer_name: 'A buyer with this name already exists',
    buyer_has_balance: 'Debt and deposit must both be zero first',
    truckload_settled:
      'The truckload is settled. The Owner must reopen it first.',
    truckload_has_sales: 'A truckload with sales cannot be deleted',
    settlement_line_read_only:
      'This line belongs to a credit note. Void the credit note to remove it.',
    net_amount_changed:
      'The net amount has changed. Check it, then settle again.',
    last_owner: 'A business needs at least one Owner',
    review_item_exists: 'This record is with the Owner for review',
    review_item_resolved: 'Another Owner has already decided on this',
    snapshot_required: 'The ledger must be downloaded again',
    payload_too_large: 'That is too large to send',
    validation_failed: "Something entered isn't valid. Check it and try again.",
    export_too_large: 'Too many records. Choose a shorter date range.',
    import_file_invalid: "This file can't be imported",
    rate_limited: 'Too many tries. Wait a moment.',
    internal_error: 'The server had a problem. Try again.',
    code_delivery_failed: "The code couldn't be sent. Try again.",
    sms_not_configured: "Text messages aren't available. Sign in with e-mail.",
    database_unavailable: 'The server is unavailable for now. Try again soon.',
  } satisfies Record<ErrorCode, string>,
};
