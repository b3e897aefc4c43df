import {sanitizeText} from '../utils/text';

/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_STEM_CODE_POINT_COUNT = 60;
/** Includes those of Windows, where a shared file may be saved. A leading dot hides a file. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|]|^\./g;

/** `name` has an extension, and may contain any text that a user typed. */
export function sanitizeFileName(name: string): string {
  const extensionIndex = name.lastIndexOf('.');
  const stem = sanitizeText(name.slice(0, extensionIndex)).replace(
    RESERVED_CHARACTERS,
    '_',
  );
  return (
    [...stem].slice(0, MAX_STEM_CODE_POINT_COUNT).join('') +
    name.slice(extensionIndex)
  );
}
