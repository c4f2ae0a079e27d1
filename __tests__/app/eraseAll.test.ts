import { screen, within } from '@testing-library/react-native';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { buildDay, buildSpread } from '../../dev/sampleJournal';
import {
  getButton,
  getGroup,
  getHeading,
  getToast,
  listLabels,
  queryHeading,
} from '../support/queries';
import { relaunchApp, renderApp } from '../support/renderApp';
import { pressAndroidBack } from '../support/systemEvents';
import {
  listJournalKeys,
  readStoredSettings,
  TODAY_KEY,
  YESTERDAY_KEY,
  type TestEnvironment,
} from '../support/testEnvironment';
import {
  drawCard,
  enterConfirmationWord,
  eraseAllRecords,
  openEraseDialog,
  openTab,
  pressButton,
} from '../support/userActions';

const DIALOG_TITLE = 'Erase all records?';
const JOURNAL = {
  days: [buildDay(YESTERDAY_KEY), buildDay(TODAY_KEY, { rating: 'good' })],
  spreads: [buildSpread(TODAY_KEY)],
};

describe('the confirmation', () => {
  let app: TestEnvironment;

  beforeEach(async () => {
    app = await renderApp(JOURNAL);
    await openEraseDialog();
  });

  it('says how many records it removes', () => {
    expect(screen.getByText(/2 days and 1 three-card draw from/)).toBeOnTheScreen();
  });

  it.each(['', 'ERAS', 'ERASE ALL'])('disables Erase for "%s"', word => {
    enterConfirmationWord(word);

    expect(getButton('Erase')).toBeDisabled();
  });

  it('ignores case and surrounding spaces', () => {
    enterConfirmationWord('  eRase ');

    expect(getButton('Erase')).toBeEnabled();
  });

  it('keeps the records on Cancel', async () => {
    enterConfirmationWord('ERASE');

    await pressButton('Cancel');

    expect(queryHeading(DIALOG_TITLE)).not.toBeOnTheScreen();
    expect(listJournalKeys(app)).toHaveLength(3);
  });

  it('requires the word again when it is reopened', async () => {
    enterConfirmationWord('ERASE');
    await pressButton('Cancel');

    await pressButton('Erase all records');

    expect(getButton('Erase')).toBeDisabled();
  });

  it('keeps the field and Erase inside a view that avoids the keyboard', () => {
    const avoidingView = screen.UNSAFE_getByType(KeyboardAvoidingView);

    expect(within(avoidingView).getByLabelText(/^Type ERASE/)).toBeOnTheScreen();
    expect(within(avoidingView).getByRole('button', { name: 'Erase' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('closes on Android back and leaves Settings open', async () => {
      await pressAndroidBack();

      expect(queryHeading(DIALOG_TITLE)).not.toBeOnTheScreen();
      expect(getHeading('Settings')).toBeOnTheScreen();
    });
  }
});

describe('erasing', () => {
  it('removes every day and spread, and confirms it', async () => {
    const app = await renderApp({ ...JOURNAL, rawJournalValues: { 'day:2027-01-05': '{' } });

    await eraseAllRecords();

    expect(listJournalKeys(app)).toEqual([]);
    expect(getToast('All records erased')).toBeOnTheScreen();
  });

  it('empties the tabs that were already open', async () => {
    await renderApp(JOURNAL);
    await openTab('Cards');
    await openTab('Stats');

    await eraseAllRecords();

    await openTab('Today');
    expect(getButton('Draw')).toBeOnTheScreen();
    expect(listLabels(/^Log yesterday|in a row$/)).toEqual([]);
    await openTab('Cards');
    expect(getGroup('Met 0 / 78')).toBeOnTheScreen();
    await openTab('Stats');
    expect(getButton("Draw today's card")).toBeOnTheScreen();
  });

  it('allows a new spread on the same day', async () => {
    await renderApp(JOURNAL);
    await pressButton(/^Three-card draw/);
    await pressButton('Back');

    await eraseAllRecords();

    await openTab('Today');
    await drawCard();
    await pressButton(/^Three-card draw/);
    expect(getButton('Reveal')).toBeEnabled();
  });

  it('keeps the settings, so the next launch skips Onboarding', async () => {
    const app = await renderApp({ ...JOURNAL, settings: { reversalsEnabled: false } });
    const expectedSettings = readStoredSettings(app);

    await eraseAllRecords();
    await relaunchApp(app);

    expect(readStoredSettings(app)).toEqual(expectedSettings);
    expect(getButton('Draw')).toBeOnTheScreen();
  });
});
