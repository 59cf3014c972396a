import { type ReactElement, useState } from 'react';

import { LoadPreview } from '@/components/settings/load-preview';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLoadUnit } from '@/hooks/use-load-unit';
import { useAction, useStore } from '@/hooks/use-store';
import {
  type DumbbellField,
  type DumbbellInput,
  formatDumbbellInput,
  parseDumbbellInput,
} from '@/lib/domain/dumbbell-input';
import type { OwnedDumbbells } from '@/lib/domain/settings';
import { updateSettings } from '@/lib/store/actions/settings';

import type { ScreenProps } from '../navigation/routes';

const KIND_OPTIONS = [
  { value: 'fixed', label: 'Fixed pair' },
  { value: 'adjustable', label: 'Adjustable' },
] as const;

const UNIT_OPTIONS = [
  { value: 'kg', label: 'Kilograms' },
  { value: 'lb', label: 'Pounds' },
] as const;

const FIELDS: Record<DumbbellInput['kind'], { field: DumbbellField; label: string }[]> = {
  fixed: [{ field: 'load', label: 'Weight of one dumbbell' }],
  adjustable: [
    { field: 'minLoad', label: 'Lightest, per dumbbell' },
    { field: 'maxLoad', label: 'Heaviest, per dumbbell' },
    { field: 'step', label: 'Smallest step' },
  ],
};

export function DumbbellsScreen({ navigation }: ScreenProps<'Dumbbells'>): ReactElement {
  const storedDumbbells = useStore((state) => state.settings.ownedDumbbells);
  const loadUnit = useLoadUnit();
  const update = useAction(updateSettings);
  const [initialInput] = useState(() => formatDumbbellInput(storedDumbbells, loadUnit));
  const [input, setInput] = useState(initialInput);
  const [showsErrors, setShowsErrors] = useState(false);
  const guard = useDiscardGuard(JSON.stringify(input) !== JSON.stringify(initialInput));
  const { dumbbells, errors } = parseDumbbellInput(input);

  function saveAndLeave(ownedDumbbells: OwnedDumbbells | undefined): void {
    update({ ownedDumbbells });
    showToast(ownedDumbbells ? 'Dumbbells saved' : 'Dumbbells removed');
    guard.leave();
  }

  return (
    <Screen
      header={<ScreenHeader title="My dumbbells" onBack={navigation.goBack} />}
      footer={
        <Button
          label="Save"
          onPress={() => (dumbbells ? saveAndLeave(dumbbells) : setShowsErrors(true))}
        />
      }
    >
      <Text variant="bodySmall">
        Tell us what you own, and we’ll only suggest weights you can pick up.
      </Text>
      <Card>
        <SegmentedControl
          aria-label="Kind of dumbbells"
          options={KIND_OPTIONS}
          value={input.kind}
          onChange={(kind) => {
            setInput({ ...input, kind });
            setShowsErrors(false);
          }}
        />
        <SegmentedControl
          aria-label="Unit on the dumbbells"
          options={UNIT_OPTIONS}
          value={input.unit}
          onChange={(unit) => setInput({ ...input, unit })}
        />
        {FIELDS[input.kind].map(({ field, label }) => (
          <TextField
            key={field}
            label={label}
            suffix={input.unit}
            inputMode="decimal"
            maxLength={6}
            error={showsErrors ? errors[field] : undefined}
            value={input[field]}
            onChangeText={(text) => setInput({ ...input, [field]: text })}
          />
        ))}
      </Card>
      {dumbbells?.kind === 'adjustable' && <LoadPreview dumbbells={dumbbells} />}
      {storedDumbbells && (
        <Button
          label="Remove my dumbbells"
          variant="text"
          size="small"
          onPress={() => saveAndLeave(undefined)}
        />
      )}
      <DiscardDialog {...guard} />
    </Screen>
  );
}
