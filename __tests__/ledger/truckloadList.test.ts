import {buildTruckloadList} from '../../src/ledger/truckloadList';
import {buildTruckload} from '../../test/documentFactories';

const open = buildTruckload({id: 'open'});
const settled = buildTruckload({
  id: 'settled',
  status: 'settled',
  arrivedOn: '2027-01-08',
});

function listIds(openTruckloads, settledTruckloads, filters = {}) {
  return buildTruckloadList(
    new Map(openTruckloads.map(truckload => [truckload.id, truckload])),
    settledTruckloads,
    {status: 'all', search: '', ...filters},
  ).map(({id}) => id);
}

test('open truckloads precede settled ones that arrived later', () => {
  expect(listIds([open], [settled])).toEqual(['open', 'settled']);
});

test('open truckloads sort by arrival date, then creation time, newest first', () => {
  const addedLater = buildTruckload({
    id: 'addedLater',
    createdAt: '2027-01-07T01:00:00Z',
  });
  const arrivedLater = buildTruckload({
    id: 'arrivedLater',
    arrivedOn: '2027-01-08',
  });

  expect(listIds([open, addedLater, arrivedLater], [])).toEqual([
    'arrivedLater',
    'addedLater',
    'open',
  ]);
});

test.each(['open', 'settled'])(
  'the %s filter lists no other status',
  status => {
    expect(listIds([open], [settled], {status})).toEqual([status]);
  },
);

test('a reopened truckload that is still on a loaded page is listed once', () => {
  expect(listIds([open], [{...open, status: 'settled'}])).toEqual(['open']);
});

test.each(['3k58', '国强', 'sgq'])(
  'the search %j finds an open truckload',
  search => {
    const other = buildTruckload({
      id: 'other',
      plate: '桂C·88D16',
      supplier: '韦建华',
    });

    expect(listIds([open, other], [], {search})).toEqual(['open']);
  },
);
