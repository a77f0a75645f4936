// Mirrors server/tickwell/credentials/fields.py, so that a wrong secret never leaves the device.

const MIN_RECOVERY_PHRASE_WORDS = 12;
const INVISIBLE_CHARACTERS =
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SURROUNDING_QUOTES = /^[\s"'`“”‘’<>]+|[\s"'`“”‘’<>]+$/g;
// Wallets export phrases with spaces, commas or numbering ("1. word").
const WORD_SEPARATORS = /[\s,;.:)-]+/;

export const cleanPastedText = text =>
  text.replace(INVISIBLE_CHARACTERS, '').replace(SURROUNDING_QUOTES, '');

/** Lowercase, without whitespace and with exactly one 0x. */
export const normalizeHex = text =>
  `0x${cleanPastedText(text).replace(/\s/g, '').toLowerCase().replace(/^0x/, '')}`;

export const isAddress = text => /^0x[0-9a-f]{40}$/.test(normalizeHex(text));

export const isPrivateKey = text => /^0x[0-9a-f]{64}$/.test(normalizeHex(text));

export const isRecoveryPhrase = text =>
  cleanPastedText(text)
    .split(WORD_SEPARATORS)
    .filter(part => /^\D+$/.test(part)).length >= MIN_RECOVERY_PHRASE_WORDS;
