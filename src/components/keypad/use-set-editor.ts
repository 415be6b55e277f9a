import { useState } from 'react';

import type { SetValues } from '@/domain/entry';
import { getSetFieldRange, parseNumber } from '@/domain/number-input';
import { getQuantity, type SetChange, type SetField } from '@/domain/set-values';
import { convertFromKg, convertToKg } from '@/domain/weights/units';
import { useBodyStats } from '@/store/selectors';

import { createKeypadInput, type KeypadInput } from './keypad';

export interface SetEdit {
  setId: string;
  field: SetField;
  initialValue: number;
  input: KeypadInput;
  /** Set by an attempt to commit invalid input. */
  error: string | null;
}

export interface SetEditor {
  edit: SetEdit | null;
  /** The uncommitted change, for a live preview. Null while the input is unchanged or invalid. */
  change: SetChange | null;
  /** Commits the current edit and starts another. */
  open(set: SetValues & { id: string }, field: SetField): void;
  setInput(input: KeypadInput): void;
  /** Ends the edit. With invalid input it shows the error instead, and returns false. */
  commit(): boolean;
  /** Ends the edit, dropping invalid input. */
  close(): void;
}

/** The state of editing one field of one set on the keypad. */
export function useSetEditor(onCommit: (change: SetChange) => void): SetEditor {
  const gym = useBodyStats();
  const [edit, setEdit] = useState<SetEdit | null>(null);
  const parsed = edit && parseNumber(edit.input.text, getSetFieldRange(edit.field, gym));

  let change: SetChange | null = null;
  if (edit && parsed?.error === null && parsed.value !== edit.initialValue) {
    const value = edit.field === 'weight' ? convertToKg(parsed.value, gym.unit) : parsed.value;
    change = { setId: edit.setId, field: edit.field, value };
  }

  function close(): void {
    if (change) onCommit(change);
    setEdit(null);
  }

  function commit(): boolean {
    if (edit && parsed?.error) {
      setEdit({ ...edit, error: parsed.error });
      return false;
    }
    close();
    return true;
  }

  return {
    edit,
    change,
    close,
    commit,
    open(set, field) {
      if (!commit()) return;
      const initialValue =
        field === 'weight' ? convertFromKg(set.weight, gym.unit) : getQuantity(set);
      setEdit({
        setId: set.id,
        field,
        initialValue,
        input: createKeypadInput(initialValue),
        error: null,
      });
    },
    setInput: (input) => setEdit(edit && { ...edit, input, error: null }),
  };
}
