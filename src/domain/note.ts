import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

/** In graphemes, so an emoji counts as one. */
export const MAX_NOTE_LENGTH = 60;

// \s matches every line break except U+0085.
const LINE_BREAK_PATTERN = /\s*[\n\v\f\r\u0085\u2028\u2029][\s\u0085]*/g;

export function getNoteLength(text: string): number {
  return countGraphemes(text);
}

export function truncateNote(text: string): string {
  return collectGraphemes(text).slice(0, MAX_NOTE_LENGTH).join('');
}

/** Returns `text` as one trimmed line of at most MAX_NOTE_LENGTH, or null if that is empty. */
export function normalizeNote(text: string): string | null {
  const singleLine = text.replace(LINE_BREAK_PATTERN, ' ').trim();
  return singleLine === '' ? null : truncateNote(singleLine).trimEnd();
}
