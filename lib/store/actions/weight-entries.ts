import { normalizeWeightEntries, type WeightEntry } from '@/lib/domain/weight-entry';

import type { StoreContext } from '../store-context';

/** With `id` the stored entry is edited, and may move to another date. */
type WeightEntryInput = Omit<WeightEntry, 'id'> & { id?: string };

/** Replaces any other entry of `input.date`; the caller asks for confirmation first. */
export function saveWeightEntry(context: StoreContext, input: WeightEntryInput): void {
  const { today, weightEntries } = context.getState();
  const previousEntry = weightEntries.find(({ id }) => id === input.id);
  // Travelling west can put an existing entry in the future; it stays editable.
  if (input.date > today && input.date !== previousEntry?.date) {
    throw new RangeError(`date must not be after ${today}, received ${input.date}`);
  }
  const entry: WeightEntry = {
    id: input.id ?? context.services.createId(),
    date: input.date,
    kg: input.kg,
    note: input.note?.trim() || undefined,
  };
  const otherEntries = weightEntries.filter(({ id }) => id !== entry.id);
  context.update({ weightEntries: normalizeWeightEntries([...otherEntries, entry]) });
}

export function deleteWeightEntry(context: StoreContext, entryId: string): void {
  const { weightEntries } = context.getState();
  context.update({ weightEntries: weightEntries.filter(({ id }) => id !== entryId) });
}
