import { useState, type ReactElement } from 'react';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { getNoteLength, MAX_NOTE_LENGTH, truncateNote } from '../../domain/note';

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
}

/**
 * The input is uncontrolled, because a controlled value interrupts Japanese, Chinese and Korean
 * composition on iOS. Its text is replaced, by remounting it, only after a change exceeds the limit.
 */
export function NoteField({ note, onChange }: NoteFieldProps): ReactElement {
  const [initialInput, setInitialInput] = useState({ revision: 0, text: note });
  const noteLength = getNoteLength(note);
  const isFull = noteLength >= MAX_NOTE_LENGTH;

  function handleChangeText(text: string): void {
    const allowedText = truncateNote(text);
    if (allowedText !== text) {
      setInitialInput(({ revision }) => ({ revision: revision + 1, text: allowedText }));
    }
    onChange(allowedText);
  }

  return (
    <TextField
      key={initialInput.revision}
      label="One line, if you like"
      accessory={
        <Text
          variant={isFull ? 'captionStrong' : 'caption'}
          color={isFull ? 'accent' : 'textMuted'}
        >
          {`${noteLength} / ${MAX_NOTE_LENGTH}`}
        </Text>
      }
      autoFocus={initialInput.revision > 0}
      defaultValue={initialInput.text}
      // maxLength counts UTF-16 units, so it matches the grapheme limit only for a full note.
      maxLength={isFull ? note.length : undefined}
      onChangeText={handleChangeText}
    />
  );
}
