import { useState, type ReactElement } from 'react';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { formatCount } from '../../domain/labels';
import { useEraseJournal, useRecordCounts } from '../../hooks/useHistory';
import type { RecordCounts } from '../../types/journal';

interface EraseDialogProps {
  onErased: () => void;
  onCancel: () => void;
}

const CONFIRMATION_WORD = 'ERASE';

function describeRecords(counts: RecordCounts | undefined): string {
  return counts
    ? `${formatCount(counts.dayCount, 'day')} and ${formatCount(counts.spreadCount, 'three-card draw')}`
    : 'every day and three-card draw';
}

export function EraseDialog({ onErased, onCancel }: EraseDialogProps): ReactElement {
  const counts = useRecordCounts().data;
  const erase = useEraseJournal();
  const [typedWord, setTypedWord] = useState('');
  return (
    <Dialog
      title="Erase all records?"
      message={`This removes ${describeRecords(counts)} from this phone. It can't be undone. Your settings stay.`}
      confirmLabel="Erase"
      isConfirmDisabled={typedWord.trim().toUpperCase() !== CONFIRMATION_WORD}
      isBusy={erase.isPending}
      onConfirm={() => erase.mutate(undefined, { onSuccess: onErased })}
      onCancel={onCancel}
    >
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedWord}
        onChangeText={setTypedWord}
      />
    </Dialog>
  );
}
