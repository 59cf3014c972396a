import { type ReactElement, useState } from 'react';

import { DateField } from '@/components/reports/date-field';
import { formatDateInContext } from '@/components/reports/report-labels';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { colors } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useAction, useStore } from '@/hooks/use-store';
import { useUnits } from '@/hooks/use-units';
import { parseWeightInput } from '@/lib/domain/measurement-input';
import { formatWeight, formatWeightValue, getWeightUnit } from '@/lib/domain/units';
import { WEIGHT_NOTE_MAX_LENGTH } from '@/lib/domain/weight-entry';
import { deleteWeightEntry, saveWeightEntry } from '@/lib/store/actions/weight-entries';

import type { ScreenProps } from '../navigation/routes';

export function WeightEditorScreen({
  navigation,
  route,
}: ScreenProps<'WeightEditor'>): ReactElement {
  const entries = useStore((state) => state.weightEntries);
  const today = useStore((state) => state.today);
  const units = useUnits();
  const saveEntry = useAction(saveWeightEntry);
  const deleteEntry = useAction(deleteWeightEntry);

  // Kept in state so that the form does not change while it slides away after a deletion.
  const [editedEntry] = useState(() => entries.find(({ id }) => id === route.params.entryId));
  const [initialForm] = useState({
    weightText: editedEntry ? formatWeightValue(editedEntry.kg, units) : '',
    date: editedEntry?.date ?? today,
    note: editedEntry?.note ?? '',
  });
  const [weightText, setWeightText] = useState(initialForm.weightText);
  const [date, setDate] = useState(initialForm.date);
  const [note, setNote] = useState(initialForm.note);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [openDialog, setOpenDialog] = useState<'replace' | 'delete' | null>(null);
  const guard = useDiscardGuard(
    weightText !== initialForm.weightText || date !== initialForm.date || note !== initialForm.note,
  );

  const weight = parseWeightInput(weightText, units, editedEntry?.kg);
  const latestEntry = entries.at(-1);
  const conflictingEntry = entries.find(
    (entry) => entry.date === date && entry.id !== editedEntry?.id,
  );

  function closeWithNotice(message: string): void {
    setOpenDialog(null);
    showToast(message);
    guard.leave();
  }

  function save(kg: number): void {
    saveEntry({ id: editedEntry?.id, date, kg, note });
    closeWithNotice('Weight saved');
  }

  function submit(): void {
    setHasSubmitted(true);
    if (!weight.isValid) return;
    if (conflictingEntry) setOpenDialog('replace');
    else save(weight.value);
  }

  return (
    <Screen
      contentClassName="gap-4"
      header={
        <ScreenHeader
          title={editedEntry ? 'Edit weight' : 'Add weight'}
          onBack={navigation.goBack}
          trailing={
            editedEntry && (
              <IconButton
                icon="trash-can-outline"
                color={colors.error}
                aria-label="Delete entry"
                onPress={() => setOpenDialog('delete')}
              />
            )
          }
        />
      }
      footer={<Button label="Save" haptic="impact" onPress={submit} />}
    >
      <TextField
        label="Weight"
        icon="scale-bathroom"
        suffix={getWeightUnit(units)}
        placeholder={latestEntry && `Latest: ${formatWeightValue(latestEntry.kg, units)}`}
        keyboardType="decimal-pad"
        autoFocus={!editedEntry}
        value={weightText}
        onChangeText={setWeightText}
        error={hasSubmitted && !weight.isValid ? weight.error : null}
      />
      <DateField value={date} today={today} onChange={setDate} />
      <TextField
        label="Note (optional)"
        icon="note-text-outline"
        placeholder="Before breakfast"
        maxLength={WEIGHT_NOTE_MAX_LENGTH}
        returnKeyType="done"
        value={note}
        onChangeText={setNote}
      />
      {conflictingEntry && weight.isValid && (
        <ConfirmDialog
          isOpen={openDialog === 'replace'}
          title="Replace this day’s weight?"
          message={`You logged ${formatWeight(conflictingEntry.kg, units)} on ${formatDateInContext(date, today, 'D MMMM')}. It will become ${formatWeight(weight.value, units)}.`}
          confirmLabel="Replace"
          onConfirm={() => save(weight.value)}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      {editedEntry && (
        <ConfirmDialog
          isOpen={openDialog === 'delete'}
          title="Delete this entry?"
          message={`${formatWeight(editedEntry.kg, units)} on ${formatDateInContext(editedEntry.date, today, 'D MMMM')} will be removed from your log.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            deleteEntry(editedEntry.id);
            closeWithNotice('Entry deleted');
          }}
          onCancel={() => setOpenDialog(null)}
        />
      )}
      <DiscardDialog {...guard} />
    </Screen>
  );
}
