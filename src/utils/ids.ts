import {v7 as generateUuidV7} from 'uuid';

/** Time-ordered ids keep the server's primary key inserts on recent index pages. */
export function generateClientId(): string {
  return generateUuidV7();
}

/** Returns the four characters that name a device in provisional numbers and audit trails. */
export function getDeviceCode(deviceId: string): string {
  return deviceId
    .replace(/[^a-z0-9]/gi, '')
    .slice(-4)
    .toUpperCase();
}
