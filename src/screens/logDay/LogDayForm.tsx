import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CardImage } from '../../components/CardImage';
import { preventLineBreaks } from '../../components/lineBreaks';
import { Text } from '../../components/Text';
import { hideToast, showToast } from '../../components/toast';
import { getCard } from '../../data/deck';
import { formatDayAndMonth, formatLongDate, getRelativeDayName } from '../../domain/dateFormat';
import { normalizeNote } from '../../domain/note';
import { useSaveDayLog } from '../../hooks/useDay';
import { useServices } from '../../hooks/useRuntime';
import { useTodayKey } from '../../hooks/useToday';
import { layout } from '../../theme/layout';
import type { DayRecord, Rating } from '../../types/journal';
import { DiscardDialog } from './DiscardDialog';
import { ModalLayout } from './ModalLayout';
import { NoteField } from './NoteField';
import { RatingPicker } from './RatingPicker';
import { useDiscardGuard } from './useDiscardGuard';

interface LogDayFormProps {
  day: DayRecord;
}

export function LogDayForm({ day }: LogDayFormProps): ReactElement {
  const { haptics } = useServices();
  const todayKey = useTodayKey();
  const saveDayLog = useSaveDayLog(day.dayKey);
  const [rating, setRating] = useState(day.rating);
  const [note, setNote] = useState(day.note ?? '');
  const [isRatingMissing, setIsRatingMissing] = useState(false);
  const guard = useDiscardGuard(rating !== day.rating || normalizeNote(note) !== day.note);

  function handleSelectRating(selectedRating: Rating): void {
    haptics.triggerSelection();
    setRating(selectedRating);
    setIsRatingMissing(false);
    hideToast();
  }

  function handleSave(): void {
    if (rating === null) {
      setIsRatingMissing(true);
      showToast('error', 'Choose Good, Ordinary or Not great first.');
    } else {
      saveDayLog.mutate({ rating, note }, { onSuccess: guard.closeScreen });
    }
  }

  const header = (
    <>
      <CardImage card={day} width={24} />
      <Text variant="caption" color="textMuted" style={layout.fill}>
        {`${formatLongDate(day.dayKey, todayKey)} · ${preventLineBreaks(getCard(day.cardId).name)}`}
      </Text>
    </>
  );
  return (
    <>
      <ModalLayout
        header={header}
        footer={<Button label="Save" isBusy={saveDayLog.isPending} onPress={handleSave} />}
        isCovered={guard.isConfirming}
        onCancel={guard.closeScreen}
      >
        <Text role="heading" variant="title">
          {`How was ${getRelativeDayName(day.dayKey, todayKey) ?? formatDayAndMonth(day.dayKey)}?`}
        </Text>
        <RatingPicker
          selectedRating={rating}
          hasError={isRatingMissing}
          onSelect={handleSelectRating}
        />
        <NoteField note={note} onChange={setNote} />
      </ModalLayout>
      {guard.isConfirming && (
        <DiscardDialog onDiscard={guard.discardChanges} onKeepEditing={guard.keepEditing} />
      )}
    </>
  );
}
