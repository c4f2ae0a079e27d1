import { buildDay, buildSpread } from '../../dev/sampleJournal';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { parseDay, parseSettings, parseSpread } from './storageFormat';

const DAY_KEY = '2027-01-23';

const FORMATS = [
  {
    name: 'parseDay',
    parseText: (text: string | null) => parseDay(text, DAY_KEY),
    record: buildDay(DAY_KEY, { rating: 'good', note: 'Tea' }),
    invalidFields: [
      { dayKey: '2027-01-22' },
      { cardId: -1 },
      { cardId: 78 },
      { cardId: 1.5 },
      { cardId: '17' },
      { reversed: 0 },
      { drawnAt: DAY_KEY },
      { rating: 'great' },
      { note: 5 },
      { ratedAt: 'yesterday' },
      { updatedAt: null },
    ],
  },
  {
    name: 'parseSpread',
    parseText: (text: string | null) => parseSpread(text, DAY_KEY),
    record: buildSpread(DAY_KEY),
    invalidFields: [
      { dayKey: '2027-01-22' },
      { morningCardId: 78 },
      { noonCardId: -1 },
      { nightCardId: '9' },
      { noonReversed: 'true' },
      { drawnAt: 0 },
    ],
  },
  {
    name: 'parseSettings',
    parseText: parseSettings,
    record: DEFAULT_SETTINGS,
    invalidFields: [
      { reversalsEnabled: 'false' },
      { morningTime: '7:00' },
      { morningTime: '07:60' },
      { eveningTime: '24:00' },
      { dayBoundaryHour: 5 },
    ],
  },
];

describe.each(FORMATS)('$name', ({ parseText, record, invalidFields }) => {
  const parseWithFields = (fields: object) => parseText(JSON.stringify({ ...record, ...fields }));

  it('returns a valid record', () => {
    expect(parseText(JSON.stringify(record))).toEqual({ status: 'valid', value: record });
  });

  it('returns missing for an absent value', () => {
    expect(parseText(null)).toEqual({ status: 'missing' });
  });

  it('keeps an unknown field', () => {
    expect(parseWithFields({ extra: 1 })).toEqual({
      status: 'valid',
      value: { ...record, extra: 1 },
    });
  });

  it.each(['', '{', 'null', '0', '[]', '{}'])('returns unreadable for the text %j', text => {
    expect(parseText(text)).toEqual({ status: 'unreadable' });
  });

  it.each(Object.keys(record))('returns unreadable without %s', fieldName => {
    expect(parseWithFields({ [fieldName]: undefined })).toEqual({ status: 'unreadable' });
  });

  it.each<object>(invalidFields)('returns unreadable with %j', fields => {
    expect(parseWithFields(fields)).toEqual({ status: 'unreadable' });
  });
});
