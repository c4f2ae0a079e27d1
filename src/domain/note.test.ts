import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../__tests__/fixtures/arbitraries';
import { getNoteLength, normalizeNote, truncateNote } from './note';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('getNoteLength', () => {
  it.each(['あ', FAMILY_EMOJI, '🇯🇵', '👍🏽', 'e\u0301'])('counts %s as one character', text => {
    expect(getNoteLength(text)).toBe(1);
  });
});

describe('truncateNote', () => {
  it('cuts 70 emoji to 60', () => {
    expect(truncateNote(FAMILY_EMOJI.repeat(70))).toBe(FAMILY_EMOJI.repeat(60));
  });

  it('leaves text within the limit as typed', () => {
    expect(truncateNote(' tea ')).toBe(' tea ');
  });
});

describe('normalizeNote', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'あ', FAMILY_EMOJI, '\u0301', ' ', '\u3000', '\n', '\r', '\u0085'),
    maxLength: 150,
    size: 'max',
  });

  it('trims the text and joins its lines', () => {
    expect(normalizeNote('  tea\nwith Mum ')).toBe('tea with Mum');
  });

  it.each([
    ['CRLF', '\r\n'],
    ['a blank line', ' \n\n '],
    ['U+2028', '\u2028'],
    ['repeated U+0085', '\u0085\u0085'],
  ])('replaces %s with one space', (_, lineBreak) => {
    expect(normalizeNote(`tea${lineBreak}time`)).toBe('tea time');
  });

  it('keeps repeated spaces within a line', () => {
    expect(normalizeNote('tea  time')).toBe('tea  time');
  });

  it.each(['', '   ', '\n', '\u3000'])('returns null for %j', text => {
    expect(normalizeNote(text)).toBeNull();
  });

  it('keeps a joined emoji whole as the 60th character', () => {
    const note = 'あ'.repeat(59) + FAMILY_EMOJI;

    expect(normalizeNote(note)).toBe(note);
  });

  it('applies the limit after trimming', () => {
    expect(normalizeNote(`   ${'a'.repeat(70)}`)).toBe('a'.repeat(60));
  });

  it('returns one trimmed line of at most 60 graphemes for any text', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        const note = normalizeNote(text) ?? '';

        expect(note).not.toMatch(/^\s|[\n\r\u0085]|\s$/);
        expect([...new Intl.Segmenter().segment(note)].length).toBeLessThanOrEqual(60);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('leaves a normalised note unchanged', () => {
    fc.assert(
      fc.property(textArbitrary.map(normalizeNote), note => {
        expect(normalizeNote(note ?? '')).toBe(note);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
