import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

export type Name = string | RegExp;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getHeading(name: Name) {
  return screen.getByRole('heading', { name });
}

export function queryHeading(name: Name) {
  return screen.queryByRole('heading', { name });
}

export function getImage(name: Name) {
  return screen.getByRole('img', { name });
}

export function getGroup(name: Name) {
  return screen.getByRole('group', { name });
}

export function getRadio(name: Name) {
  return screen.getByRole('radio', { name });
}

export function getSwitch(name: Name) {
  return screen.getByRole('switch', { name });
}

export function getToast(message: string) {
  return screen.getByRole('alert', { name: message });
}

export function getNoteField() {
  return screen.getByLabelText('One line, if you like');
}

/** Returns the accessibility labels that match `pattern`, in reading order. */
export function listLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

/** Returns the names in the rendered rows of Cards, from the top. */
export function listCardNames(): string[] {
  return listLabels(/, \d+ times?,/).map(label => label.slice(0, label.indexOf(',')));
}

/** Returns what the current test has announced to the screen reader. */
export function listAnnouncements(): string[] {
  return jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mock.calls.map(([message]) => message);
}
