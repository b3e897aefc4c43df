export const review = {
  view: 'View',
  buyerNotice_one: '1 record needs Owner review and is not in these balances.',
  buyerNotice_other:
    '{{count}} records need Owner review and are not in these balances.',
};
