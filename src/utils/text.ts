// With the u flag, the surrogate range matches only unpaired surrogates.
const UNSTORABLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0009\u000b-\u001f\u007f-\u009f\ud800-\udfff]/gu;

/** Removes control characters other than line feeds, lone surrogates and outer spaces. */
export function sanitizeMultilineText(text: string): string {
  return text.replace(/\t/g, ' ').replace(UNSTORABLE_CHARACTERS, '').trim();
}

export function sanitizeText(text: string): string {
  return sanitizeMultilineText(text.replace(/\n/g, ' '));
}

export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Groups a mainland mobile number as "139 0000 0012" and returns other text unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(?:\+86)?(1\d{2})(\d{4})(\d{4})$/, '$1 $2 $3');
}
