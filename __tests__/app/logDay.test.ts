import { screen, within } from '@testing-library/react-native';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { buildDay } from '../../dev/sampleJournal';
import {
  getButton,
  getHeading,
  getNoteField,
  getRadio,
  queryButton,
  queryHeading,
} from '../support/queries';
import { renderApp } from '../support/renderApp';
import { dismissModalScreen, pressAndroidBack, pressReminder } from '../support/systemEvents';
import { readStoredDay, TODAY_KEY, YESTERDAY_KEY } from '../support/testEnvironment';
import { enterNote, pressButton, selectRadio, submitLog } from '../support/userActions';

const DISCARD_TITLE = 'Discard your changes?';

async function renderLogDay() {
  const app = await renderApp({ localTime: `${TODAY_KEY}T20:00`, days: [buildDay(TODAY_KEY)] });
  await pressButton('Log today');
  return app;
}

describe('the form', () => {
  it.each([
    { dayKey: TODAY_KEY, expectedTitle: 'How was today?' },
    { dayKey: YESTERDAY_KEY, expectedTitle: 'How was yesterday?' },
    { dayKey: '2026-12-02', expectedTitle: 'How was 2 December?' },
  ])('asks "$expectedTitle" for $dayKey', async ({ dayKey, expectedTitle }) => {
    const app = await renderApp({ days: [buildDay(dayKey)] });

    await pressReminder(app, { id: 'evening', dayKey });

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  });

  it('starts from the saved rating and note', async () => {
    await renderApp({ days: [buildDay(TODAY_KEY, { rating: 'meh', note: 'Flat tyre' })] });

    await pressButton('Edit');

    expect(getRadio('Not great')).toBeChecked();
    expect(getNoteField()).toHaveDisplayValue('Flat tyre');
  });

  it('selects one rating at a time', async () => {
    await renderLogDay();

    await selectRadio('Good');
    await selectRadio('Ordinary');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Ordinary');
  });

  it('triggers a selection haptic for a rating', async () => {
    const app = await renderLogDay();

    await selectRadio('Good');

    expect(app.haptics.triggerSelection).toHaveBeenCalledTimes(1);
  });

  it('asks for a rating instead of saving without one', async () => {
    const app = await renderLogDay();
    enterNote('No rating');

    await pressButton('Save');

    expect(screen.getByText(/^Choose Good, Ordinary or Not great/)).toBeOnTheScreen();
    expect(readStoredDay(app, TODAY_KEY)).toEqual(buildDay(TODAY_KEY));
  });

  it('stores the rating, the note and the time without changing the draw', async () => {
    const app = await renderLogDay();

    await submitLog('Ordinary', 'Quiet day');

    expect(readStoredDay(app, TODAY_KEY)).toEqual({
      ...buildDay(TODAY_KEY),
      rating: 'ok',
      note: 'Quiet day',
      ratedAt: '2027-01-23T20:00:00.000Z',
      updatedAt: '2027-01-23T20:00:00.000Z',
    });
  });

  it('keeps the note and Save inside a view that avoids the keyboard', async () => {
    await renderLogDay();

    const avoidingView = screen.UNSAFE_getByType(KeyboardAvoidingView);

    expect(within(avoidingView).getByLabelText(/^One line/)).toBeOnTheScreen();
    expect(within(avoidingView).getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

describe('the note', () => {
  const NOTE_ENDING_IN_EMOJI = `${'あ'.repeat(59)}👨‍👩‍👧‍👦`;

  it.each([
    ['trimmed and on one line', '  tea\nwith Mum ', 'tea with Mum'],
    ['as null if it has only spaces', '   ', null],
    ['whole if its 60th character is a joined emoji', NOTE_ENDING_IN_EMOJI, NOTE_ENDING_IN_EMOJI],
    ['as 60 emoji if 70 are pasted', '🌙'.repeat(70), '🌙'.repeat(60)],
  ])('is stored %s', async (_description, typedNote, expectedNote) => {
    const app = await renderLogDay();

    await submitLog('Good', typedNote);

    expect(readStoredDay(app, TODAY_KEY)).toMatchObject({ rating: 'good', note: expectedNote });
  });

  it('counts a joined emoji as one character', async () => {
    await renderLogDay();

    enterNote(NOTE_ENDING_IN_EMOJI);

    expect(screen.getByText('60 / 60')).toBeOnTheScreen();
  });

  it('shows 60 of 70 pasted emoji', async () => {
    await renderLogDay();

    enterNote('🌙'.repeat(70));

    expect(getNoteField()).toHaveDisplayValue('🌙'.repeat(60));
  });
});

describe('leaving without saving', () => {
  async function renderDiscardDialog() {
    const app = await renderLogDay();
    enterNote('Unsaved');
    await dismissModalScreen();
    return app;
  }

  it('discards the changes on Cancel without asking', async () => {
    const app = await renderLogDay();
    await selectRadio('Good');

    await pressButton('Cancel');

    expect(getButton('Log today')).toBeOnTheScreen();
    expect(readStoredDay(app, TODAY_KEY)).toEqual(buildDay(TODAY_KEY));
  });

  it('closes on a swipe down or Android back if nothing changed', async () => {
    await renderLogDay();

    await dismissModalScreen();

    expect(getButton('Log today')).toBeOnTheScreen();
  });

  it('asks first on a swipe down or Android back after a change', async () => {
    await renderLogDay();
    await selectRadio('Good');

    await dismissModalScreen();

    expect(getHeading(DISCARD_TITLE)).toBeOnTheScreen();
  });

  it('hides the form from screen readers while it asks', async () => {
    await renderDiscardDialog();

    expect(getHeading(DISCARD_TITLE)).toBeOnTheScreen();
    expect(queryButton('Save')).not.toBeOnTheScreen();
  });

  it('keeps the input on Keep editing', async () => {
    await renderDiscardDialog();

    await pressButton('Keep editing');

    expect(getNoteField()).toHaveDisplayValue('Unsaved');
  });

  it('closes without saving on Discard', async () => {
    const app = await renderDiscardDialog();

    await pressButton('Discard');

    expect(getButton('Log today')).toBeOnTheScreen();
    expect(readStoredDay(app, TODAY_KEY)).toEqual(buildDay(TODAY_KEY));
  });

  if (Platform.OS === 'android') {
    it('closes only the confirmation on a second Android back', async () => {
      await renderDiscardDialog();

      await pressAndroidBack();

      expect(queryHeading(DISCARD_TITLE)).not.toBeOnTheScreen();
      expect(getNoteField()).toHaveDisplayValue('Unsaved');
    });
  }
});
