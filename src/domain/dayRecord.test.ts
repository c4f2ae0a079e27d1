import { applyDayLog, createDayRecord } from './dayRecord';

const DRAWN_AT = '2027-01-23T07:30:00.000Z';
const RATED_AT = '2027-01-23T21:05:00.000Z';
const EDITED_AT = '2027-02-01T09:00:00.000Z';

const unratedDay = createDayRecord(
  '2027-01-23',
  { cardId: 5, reversed: true },
  Date.parse(DRAWN_AT),
);
const ratedDay = applyDayLog(unratedDay, { rating: 'good', note: ' Tea ' }, Date.parse(RATED_AT));

describe('createDayRecord', () => {
  it('returns an unrated record of the card', () => {
    expect(unratedDay).toStrictEqual({
      dayKey: '2027-01-23',
      cardId: 5,
      reversed: true,
      drawnAt: DRAWN_AT,
      rating: null,
      note: null,
      ratedAt: null,
      updatedAt: DRAWN_AT,
    });
  });
});

describe('applyDayLog', () => {
  const editedDay = applyDayLog(ratedDay, { rating: 'meh', note: '' }, Date.parse(EDITED_AT));

  it('adds the rating and the normalised note to the draw', () => {
    expect(ratedDay).toStrictEqual({
      ...unratedDay,
      rating: 'good',
      note: 'Tea',
      ratedAt: RATED_AT,
      updatedAt: RATED_AT,
    });
  });

  it('replaces the rating and the note on an edit', () => {
    expect(editedDay).toMatchObject({ rating: 'meh', note: null });
  });

  it('advances only updatedAt on an edit', () => {
    expect(editedDay).toMatchObject({ drawnAt: DRAWN_AT, ratedAt: RATED_AT, updatedAt: EDITED_AT });
  });
});
