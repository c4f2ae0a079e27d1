import { useState, type ReactElement } from 'react';
import { Notice } from '../../src/components/Notice';
import { REMINDER_IDS } from '../../src/domain/reminders';
import type { DeliveredReminder, FakeNotifier } from '../FakeNotifier';
import { ControlGroup } from './ControlGroup';

interface ReminderControlsProps {
  notifier: FakeNotifier;
}

export function ReminderControls({ notifier }: ReminderControlsProps): ReactElement {
  const [delivery, setDelivery] = useState<DeliveredReminder | 'skipped' | null>(null);

  function pressReminder(reminder: DeliveredReminder): void {
    reminder.press();
    setDelivery(null);
  }

  return (
    <>
      <ControlGroup
        title="Fire a reminder"
        options={REMINDER_IDS}
        onSelect={id => setDelivery(notifier.fire(id) ?? 'skipped')}
      />
      {delivery === 'skipped' && (
        <Notice
          icon="bell-off-outline"
          iconColor="textMuted"
          message="That reminder is not scheduled for this day."
        />
      )}
      {delivery !== null && delivery !== 'skipped' && (
        <Notice
          icon="cards-outline"
          iconColor="accent"
          message={delivery.body}
          action={{ label: 'Press the reminder', onPress: () => pressReminder(delivery) }}
        />
      )}
    </>
  );
}
