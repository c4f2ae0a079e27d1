import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useDeleteDay } from '../../hooks/useDay';
import { useTodayKey } from '../../hooks/useToday';
import type { DayKey } from '../../types/time';

interface DeleteDayButtonProps {
  dayKey: DayKey;
}

const MESSAGE = "This removes its card, rating, note and any three-card draw. It can't be undone.";

/** The parent unmounts it, and the dialog with it, once the day is deleted. */
export function DeleteDayButton({ dayKey }: DeleteDayButtonProps): ReactElement {
  const isToday = useTodayKey() === dayKey;
  const deleteDay = useDeleteDay(dayKey);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Delete this day"
        icon="trash-can-outline"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title="Delete this day?"
          message={isToday ? `${MESSAGE} You can then draw again today.` : MESSAGE}
          confirmLabel="Delete"
          isBusy={deleteDay.isPending}
          onConfirm={deleteDay.mutate}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
