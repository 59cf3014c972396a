import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { TextField } from '@/components/ui/text-field';
import { useStore } from '@/hooks/use-store';
import { formatWeight, getWeightUnit } from '@/lib/domain/units';

import type { WeightDraft } from './use-weight-draft';

interface WeightCardProps {
  draft: WeightDraft;
  inputRef: Ref<TextInput>;
}

export function WeightCard({ draft, inputRef }: WeightCardProps): ReactElement {
  const { units, replacement } = draft;
  const latestKg = useStore(({ weightEntries }) => weightEntries.at(-1)?.kg);

  return (
    <Card>
      <TextField
        ref={inputRef}
        label="Today’s weight (optional)"
        icon="scale-bathroom"
        suffix={getWeightUnit(units)}
        inputMode="decimal"
        maxLength={8}
        placeholder={latestKg === undefined ? undefined : `Last: ${formatWeight(latestKg, units)}`}
        value={draft.text}
        error={draft.error}
        onChangeText={draft.changeText}
      />
      {replacement && (
        <ConfirmDialog
          isOpen
          title="Replace today’s weight?"
          message={`You already logged ${formatWeight(replacement.entry.kg, units)} today. Replace it with ${formatWeight(replacement.kg, units)}?`}
          confirmLabel="Replace"
          onConfirm={draft.confirmReplacement}
          onCancel={draft.cancelReplacement}
        />
      )}
    </Card>
  );
}
