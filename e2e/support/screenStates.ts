import type { Page } from '@playwright/test';
import {
  failWrites,
  openScenario,
  pressControl,
  scrollDown,
  waitForIdle,
  type Device,
} from './appPage';

/** A string presses the control whose accessible name starts with it. */
type Step = string | ((page: Page) => Promise<unknown>);

/** A scenario, followed by the steps that lead to the state. */
type ScreenState = [scenario: string, ...steps: Step[]];

function typeText(text: string): Step {
  return page => page.getByRole('textbox').fill(text);
}

const waitForCarousel: Step = page => page.getByRole('radio', { name: 'Noon' }).waitFor();

const FILL_LOG = ['Log today', 'Good', typeText('Soup with an old friend.')];
const FILL_ERASE_DIALOG = ['Settings', 'Erase all records', typeText('ERASE')];

/** Every screen and state. The screenshots and the accessibility tests both visit all of them. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  'launch-loading': ['settings-loading'],
  'launch-failure': ['settings-failure'],
  'launch-crash': ['crash-in-settings', 'Settings'],
  'onboarding-welcome': ['onboarding'],
  'onboarding-reminders': ['onboarding', 'Continue'],
  'onboarding-time-picker': ['onboarding', 'Continue', 'Morning reminder time'],
  'onboarding-write-failure': ['onboarding', 'Continue', failWrites, 'Get started'],
  'today-first-day': ['empty'],
  'today-face-down': ['morning'],
  'today-drawn': ['drawn'],
  'today-scrolled': ['drawn', scrollDown],
  'today-evening': ['evening'],
  'today-logged': ['logged'],
  'today-long-text': ['long-text'],
  'today-lightest-color': ['drawn&card=13'],
  'today-darkest-color': ['drawn&card=7&reversed'],
  'today-loading': ['today-loading'],
  'today-read-failure': ['today-failure'],
  'today-history-failure': ['history-failure'],
  'today-write-failure': ['morning', failWrites, 'Draw'],
  'today-unreadable': ['unreadable-today'],
  'log-day-empty': ['evening', 'Log today', page => page.getByRole('textbox').waitFor()],
  'log-day-filled': ['evening', ...FILL_LOG],
  'log-day-rating-required': ['morning', 'Log yesterday', 'Save'],
  'log-day-long-text': ['long-text', 'Edit', 'Not great'],
  'log-day-write-failure': ['evening', ...FILL_LOG, failWrites, 'Save'],
  'log-day-discard': [
    'evening',
    ...FILL_LOG,
    page => page.evaluate(() => window.standIns.notifier.emitPress({ id: 'morning' })),
  ],
  'lucky-pair-light': ['drawn', 'Lucky colour'],
  'lucky-pair-dark': ['drawn', 'Lucky colour', 'The Star, reversed'],
  'lucky-pair-saturated': ['drawn&card=19', 'Lucky colour'],
  'lucky-pair-neutral': ['empty&card=13&reversed', 'Lucky colour', 'Death, upright'],
  'lucky-pair-long-text': ['drawn&card=60&reversed', 'Lucky colour'],
  'palette-started': ['drawn', 'Stats', 'Your colours'],
  'palette-complete': ['3650-days', 'Stats', 'Your colours', scrollDown],
  'palette-reversals-off': ['reversals-off', 'Stats', 'Your colours'],
  'palette-read-failure': ['history-failure', 'Lucky colour', 'Your colours'],
  'cards-empty': ['empty', 'Cards'],
  'cards-1-day': ['1-day', 'Cards'],
  'cards-30-days': ['30-days', 'Cards', 'Recent'],
  'cards-3650-days': ['3650-days', 'Cards'],
  'cards-loading': ['history-loading', 'Cards'],
  'cards-read-failure': ['history-failure', 'Cards'],
  'card-detail-top': ['drawn', 'Cards', 'Recent', 'The Star'],
  'card-detail-history': ['drawn', 'This card before'],
  'card-detail-3650-days': ['3650-days', 'This card before'],
  'card-detail-not-drawn': ['empty', 'Cards', 'The Fool', scrollDown],
  'day-detail-logged': ['drawn', '2 Dec 2026'],
  'day-detail-not-logged': ['drawn', 'Stats', '22 January'],
  'day-detail-long-text': ['long-text', 'Stats', '29 September'],
  'day-detail-delete': ['drawn', 'Stats', '23 January', 'Delete this day'],
  'spread-face-down': ['drawn', 'Three-card draw'],
  'spread-morning': ['drawn', '2 Dec 2026', 'Three-card draw'],
  'spread-night': ['drawn', 'Three-card draw', 'Reveal', waitForCarousel, 'Night'],
  'spread-unreadable': ['unreadable-spread', 'Three-card draw'],
  'stats-empty': ['empty', 'Stats'],
  'stats-1-day': ['1-day', 'Stats'],
  'stats-30-days': ['30-days', 'Stats'],
  'stats-3650-days': ['3650-days', 'Stats', 'Previous month'],
  'stats-top': ['drawn', 'Stats'],
  'stats-scrolled': ['drawn', 'Stats', scrollDown],
  'stats-unreadable': ['unreadable-today', 'Stats'],
  'stats-loading': ['history-loading', 'Stats'],
  'stats-read-failure': ['history-failure', 'Stats'],
  'settings-permission-denied': ['permission-denied', 'Settings'],
  'settings-scrolled': ['drawn', 'Settings', scrollDown],
  'settings-inexact-alarms': ['inexact-alarms', 'Settings', 'Evening reminder$'],
  'settings-unreadable': ['unreadable-settings', 'Settings'],
  'settings-time-picker': ['drawn', 'Settings', 'Evening reminder time'],
  'settings-erase': ['drawn', ...FILL_ERASE_DIALOG],
  'settings-erase-failure': ['drawn', ...FILL_ERASE_DIALOG, failWrites, 'Erase'],
};

export async function openScreenState(page: Page, stateName: string, device: Device) {
  const [scenario, ...steps] = SCREEN_STATES[stateName];
  await openScenario(page, scenario, device);
  for (const step of steps) {
    await (typeof step === 'string' ? pressControl(page, step) : step(page));
  }
  await waitForIdle(page);
}
