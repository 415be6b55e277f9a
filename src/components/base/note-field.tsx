import { type ReactElement, useState } from 'react';

import { MAX_NOTE_LENGTH } from '@/domain/fields';

import { TextField, type TextFieldProps } from './text-field';

interface NoteFieldProps extends Pick<TextFieldProps, 'placeholder' | 'autoFocus' | 'hidesLabel'> {
  initialNote: string;
  /** Called on every keystroke, so that typed text is never lost. */
  onChange: (note: string) => void;
}

export function NoteField({ initialNote, onChange, ...props }: NoteFieldProps): ReactElement {
  const [note, setNote] = useState(initialNote);
  return (
    <TextField
      label="Note"
      multiline
      maxLength={MAX_NOTE_LENGTH}
      value={note}
      error={
        note.length >= MAX_NOTE_LENGTH ? `A note holds up to ${MAX_NOTE_LENGTH} characters.` : null
      }
      onChangeText={(text) => {
        setNote(text);
        onChange(text);
      }}
      {...props}
    />
  );
}
