import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getButton, getNoteField, getRadio, getSwitch, type Name } from './queries';
import { advanceTimers, waitUntilIdle } from './renderApp';

type HostElement = ReturnType<typeof getButton>;
type RatingLabel = 'Good' | 'Ordinary' | 'Not great';

/** Exceeds both reveal animations, during which the new controls ignore presses. */
const REVEAL_TIMEOUT_MS = 2_000;

export async function pressElement(element: HostElement): Promise<void> {
  fireEvent.press(element);
  await waitUntilIdle();
}

/** Sends both presses before any promise settles. */
export async function doublePressElement(element: HostElement): Promise<void> {
  fireEvent.press(element);
  await pressElement(element);
}

export async function pressButton(name: Name): Promise<void> {
  await pressElement(getButton(name));
}

export async function selectRadio(name: Name): Promise<void> {
  await pressElement(getRadio(name));
}

export async function toggleSwitch(name: Name): Promise<void> {
  await pressElement(getSwitch(name));
}

export async function openTab(title: 'Today' | 'Cards' | 'Stats' | 'Settings'): Promise<void> {
  await pressElement(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name: title }));
}

export async function waitForReveal(): Promise<void> {
  await advanceTimers(REVEAL_TIMEOUT_MS);
}

export async function drawCard(): Promise<void> {
  await pressButton('Draw');
  await waitForReveal();
}

export async function revealSpread(): Promise<void> {
  await pressButton('Reveal');
  await waitForReveal();
}

export function enterNote(note: string): void {
  fireEvent.changeText(getNoteField(), note);
}

/** Fills in the open Log day form and presses Save. An undefined `note` leaves the field as it is. */
export async function submitLog(rating: RatingLabel, note?: string): Promise<void> {
  await selectRadio(rating);
  if (note !== undefined) {
    enterNote(note);
  }
  await pressButton('Save');
}

export async function logToday(rating: RatingLabel, note?: string): Promise<void> {
  await pressButton('Log today');
  await submitLog(rating, note);
}

/** Opens Day detail from the calendar. `date` is a day of the current month, such as "22 January". */
export async function openDayDetail(date: string): Promise<void> {
  await openTab('Stats');
  await pressButton(new RegExp(`^${date},`));
}

export async function deleteOpenDay(): Promise<void> {
  await pressButton('Delete this day');
  await pressButton('Delete');
}

export async function openEraseDialog(): Promise<void> {
  await openTab('Settings');
  await pressButton('Erase all records');
}

export function enterConfirmationWord(word: string): void {
  fireEvent.changeText(screen.getByLabelText('Type ERASE to confirm'), word);
}

export async function eraseAllRecords(): Promise<void> {
  await openEraseDialog();
  enterConfirmationWord('ERASE');
  await pressButton('Erase');
}

/** `time` is `HH:mm`. */
export async function setReminderTime(
  reminder: 'Morning' | 'Evening',
  time: string,
): Promise<void> {
  const [hour, minute] = time.split(':');
  await pressButton(new RegExp(`^${reminder} reminder time`));
  fireEvent.press(screen.getByLabelText(`Hour ${hour}`));
  fireEvent.press(screen.getByLabelText(`Minute ${minute}`));
  await pressButton('Set time');
}
