import {buildBucketWrites, collectRows} from '../../src/storage/rowBuckets';

const FIRST_ROW = {id: '1aa'};
const SAME_BUCKET_ROW = {id: '2aa'};
const OTHER_BUCKET_ROW = {id: '3bb'};

function indexRows(...rows) {
  return new Map(rows.map(row => [row.id, row]));
}

test('a changed row is written with the other rows of its bucket', () => {
  const changedRow = {...FIRST_ROW, name: 'Canteen'};

  const writes = buildBucketWrites(
    'buyers:',
    indexRows(FIRST_ROW, SAME_BUCKET_ROW, OTHER_BUCKET_ROW),
    indexRows(changedRow, SAME_BUCKET_ROW, OTHER_BUCKET_ROW),
  );

  expect(writes).toEqual({'buyers:aa': [changedRow, SAME_BUCKET_ROW]});
});

test('a removed row leaves the other rows of its bucket', () => {
  const writes = buildBucketWrites(
    'buyers:',
    indexRows(FIRST_ROW, SAME_BUCKET_ROW),
    indexRows(SAME_BUCKET_ROW),
  );

  expect(writes).toEqual({'buyers:aa': [SAME_BUCKET_ROW]});
});

test('a bucket is deleted with its last row', () => {
  const writes = buildBucketWrites(
    'buyers:',
    indexRows(FIRST_ROW),
    indexRows(),
  );

  expect(writes).toEqual({'buyers:aa': null});
});

test('rows are collected from the buckets of one prefix', () => {
  const values = new Map([
    ['buyers:aa', [FIRST_ROW, SAME_BUCKET_ROW]],
    ['members:bb', [OTHER_BUCKET_ROW]],
  ]);

  expect(collectRows(values, 'buyers:')).toEqual(
    indexRows(FIRST_ROW, SAME_BUCKET_ROW),
  );
});
