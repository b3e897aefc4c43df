import {isLastOwner, listMembers} from '../../src/ledger/members';

function buildMembers(...rows) {
  return new Map(
    rows.map((row, index) => [
      row.id,
      {status: 'active', createdAt: `2027-01-0${index + 1}T00:00:00Z`, ...row},
    ]),
  );
}

test('Owners are listed before clerks who joined earlier', () => {
  const members = buildMembers(
    {id: 'a', role: 'clerk'},
    {id: 'b', role: 'owner'},
  );

  expect(listMembers(members, 'active').map(({id}) => id)).toEqual(['b', 'a']);
});

test.each([
  ['active', false],
  ['invited', true],
  ['removed', true],
])('with a second Owner who is %s, isLastOwner is %s', (status, expected) => {
  const members = buildMembers(
    {id: 'a', role: 'owner'},
    {id: 'b', role: 'owner', status},
  );

  expect(isLastOwner(members, 'a')).toBe(expected);
});
