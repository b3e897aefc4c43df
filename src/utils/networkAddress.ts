const DEFAULT_PRINTER_PORT = 9100;
const MAX_PORT = 65_535;
const MAX_OCTET = 255;
const IPV4_WITH_PORT = /^(\d{1,3}(?:\.\d{1,3}){3})(?::(\d{1,5}))?$/;

interface NetworkAddress {
  host: string;
  port: number;
}

/** Parses an IPv4 address with an optional port, also as a Chinese keyboard types it. */
export function parseNetworkAddress(text: string): NetworkAddress | null {
  const asciiText = text
    .normalize('NFKC')
    .replace(/。/g, '.')
    .replace(/\s/g, '');
  const [, host, portText] = IPV4_WITH_PORT.exec(asciiText) ?? [];
  if (!host) {
    return null;
  }
  // Self-test pages pad octets with zeros, which a resolver would read as octal.
  const octets = host.split('.').map(Number);
  const port = Number(portText ?? DEFAULT_PRINTER_PORT);
  const isValid =
    octets.every(octet => octet <= MAX_OCTET) && port > 0 && port <= MAX_PORT;
  return isValid ? {host: octets.join('.'), port} : null;
}
