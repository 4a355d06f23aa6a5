/** The search service's limit on typed text and preview text. */
export const MAX_TEXT_LENGTH = 200;

// `Common` holds digits, punctuation and symbols; `Inherited` holds combining accents.
const LATIN_TEXT_PATTERN = /^[\p{Script=Latin}\p{Script=Common}\p{Script=Inherited}]*$/u;

export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function isLatinText(text: string): boolean {
  return LATIN_TEXT_PATTERN.test(normalizeText(text));
}
