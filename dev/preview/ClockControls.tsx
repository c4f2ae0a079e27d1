import type { ReactElement } from 'react';
import { addDays, getDayKey } from '../../src/domain/dayKey';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/zonedTime';
import type { FakeClock } from '../FakeClock';
import { ControlGroup } from './ControlGroup';

interface ClockControlsProps {
  clock: FakeClock;
  onChange: () => void;
}

const CLOCK_ACTIONS: Record<string, (clock: FakeClock) => void> = {
  '+1 hour': clock => clock.advanceTime(MS_PER_HOUR),
  'this evening': clock => clock.setLocalTime(`${getDayKey(clock.getNow())}T21:00`),
  'next morning': clock => clock.setLocalTime(`${addDays(getDayKey(clock.getNow()), 1)}T07:00`),
  '−1 day': clock => clock.advanceTime(-MS_PER_DAY),
};

export function ClockControls({ clock, onChange }: ClockControlsProps): ReactElement {
  const { timestamp, timeZone } = clock.getNow();
  const localTime = new Date(timestamp).toLocaleString('en-GB', {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return (
    <ControlGroup
      title={`Clock: ${localTime}`}
      options={Object.keys(CLOCK_ACTIONS)}
      onSelect={actionName => {
        CLOCK_ACTIONS[actionName]?.(clock);
        onChange();
      }}
    />
  );
}
