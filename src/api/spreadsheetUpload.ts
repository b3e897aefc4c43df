import {LARGE_TRANSFER_TIMEOUT_MS} from '../constants/limits';
import type {PickedFile} from '../types/dependencies';
import type {BodyImportBuyers} from './generated';

interface UploadOptions {
  body: BodyImportBuyers;
  bodySerializer: null;
  timeout: number;
}

/**
 * Sends the form as it is, because the generated serializer would JSON-stringify React Native's
 * file object. Content-Type stays unset, so that the platform adds the multipart boundary.
 */
export function buildUploadOptions(file: PickedFile): UploadOptions {
  const form = new FormData();
  file.appendTo(form, 'file');
  return {
    body: form as unknown as BodyImportBuyers,
    bodySerializer: null,
    timeout: LARGE_TRANSFER_TIMEOUT_MS,
  };
}
