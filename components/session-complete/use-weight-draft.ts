import { type RefObject, useState } from 'react';
import type { TextInput } from 'react-native';

import { useAction, useStore } from '@/hooks/use-store';
import { useUnits } from '@/hooks/use-units';
import { parseWeightInput } from '@/lib/domain/measurement-input';
import type { Units } from '@/lib/domain/profile';
import type { WeightEntry } from '@/lib/domain/weight-entry';
import { saveWeightEntry } from '@/lib/store/actions/weight-entries';

export interface WeightDraft {
  text: string;
  error: string | undefined;
  units: Units;
  /** Defined while the user is asked whether to replace today's entry. */
  replacement: { entry: WeightEntry; kg: number } | undefined;
  changeText: (text: string) => void;
  /** Calls `onSettled` at once, unless the text is invalid or needs a confirmation. */
  submit: () => void;
  confirmReplacement: () => void;
  cancelReplacement: () => void;
}

/** The optional weight of Session Complete, which is saved on leaving the screen. */
export function useWeightDraft(
  inputRef: RefObject<TextInput | null>,
  onSettled: () => void,
): WeightDraft {
  const today = useStore((state) => state.today);
  const units = useUnits();
  const entry = useStore(({ weightEntries }) => weightEntries.find(({ date }) => date === today));
  const saveEntry = useAction(saveWeightEntry);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [replacement, setReplacement] = useState<WeightDraft['replacement']>();

  function save(kg: number): void {
    saveEntry({ ...entry, date: today, kg });
    onSettled();
  }

  function submit(): void {
    if (text.trim() === '') return onSettled();
    const result = parseWeightInput(text, units, entry?.kg);
    if (!result.isValid) {
      setError(result.error);
      // Focus scrolls the field and its error into view.
      inputRef.current?.focus();
    } else if (entry && entry.kg !== result.value) {
      setReplacement({ entry, kg: result.value });
    } else {
      save(result.value);
    }
  }

  return {
    text,
    error,
    units,
    replacement,
    submit,
    changeText: (nextText) => {
      setText(nextText);
      setError(undefined);
    },
    confirmReplacement: () => {
      setReplacement(undefined);
      if (replacement) save(replacement.kg);
    },
    cancelReplacement: () => setReplacement(undefined),
  };
}
