import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';

export function NoRoutines({ onCreate }: { onCreate: () => void }): ReactElement {
  return (
    <EmptyState
      icon="playlist-edit"
      title="Build your own workout"
      message="Pick any exercises, set the reps and rounds, and the coach guides you through."
      action={{ label: 'Create a routine', onPress: onCreate }}
      className="rounded-card border border-dashed border-border"
    />
  );
}
