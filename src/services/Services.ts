import type { ComponentType } from 'react';
import type { RandomSource } from '../domain/draw';
import type { TimeOfDay } from '../types/time';
import type { Clock } from './Clock';
import type { JournalRepository } from './JournalRepository';
import type { Notifier } from './Notifier';
import type { SettingsRepository } from './SettingsRepository';

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Haptics {
  triggerImpact(): void;
  triggerSelection(): void;
}

export interface Logger {
  /** Neither `message` nor `error` may contain a note or any other stored value. */
  logError(message: string, error: unknown): void;
}

/** The banner's content. Its container has a fixed height and stays empty if it throws. */
export type AdSlot = ComponentType;

export interface TimePickerProps {
  isVisible: boolean;
  title: string;
  time: TimeOfDay;
  onConfirm: (time: TimeOfDay) => void;
  onCancel: () => void;
}

/** Everything that `App` needs from its environment. */
export interface Services {
  journalRepository: JournalRepository;
  settingsRepository: SettingsRepository;
  notifier: Notifier;
  clock: Clock;
  getRandom: RandomSource;
  clipboard: Clipboard;
  haptics: Haptics;
  logger: Logger;
  AdSlot: AdSlot;
  TimePicker: ComponentType<TimePickerProps>;
}
