import {parseNetworkAddress} from '../../src/utils/networkAddress';

test.each([
  ['192.168.1.100', '192.168.1.100', 9100],
  ['192.168.1.100:4000', '192.168.1.100', 4000],
  ['192.168.001.087', '192.168.1.87', 9100],
  ['１９２。１６８。１。８ ：９１０１', '192.168.1.8', 9101],
])('parses %s', (text, host, port) => {
  expect(parseNetworkAddress(text)).toEqual({host, port});
});

test.each([
  '',
  'printer',
  '192.168.1',
  '192.168.1.256',
  '192.168.1.8:0',
  '192.168.1.8:65536',
])('rejects "%s"', text => {
  expect(parseNetworkAddress(text)).toBeNull();
});
