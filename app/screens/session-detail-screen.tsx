import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { LoggedExerciseRow } from '@/components/reports/logged-exercise-row';
import { SessionSummary } from '@/components/reports/session-summary';
import { SetList } from '@/components/reports/set-list';
import { useSetFormatter } from '@/components/reports/use-set-formatter';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section-header';
import { showToast } from '@/components/ui/toast';
import { colors } from '@/constants/theme';
import { useAction, useStore } from '@/hooks/use-store';
import { groupSetsByExercise } from '@/lib/domain/reports/exercise-progress';
import type { Session } from '@/lib/domain/session';
import { deleteSession } from '@/lib/store/actions/sessions';

import type { ScreenProps } from '../navigation/routes';

export function SessionDetailScreen({
  navigation,
  route,
}: ScreenProps<'SessionDetail'>): ReactElement {
  const { sessionId } = route.params;
  const session = useStore((state) => state.sessions.find(({ id }) => id === sessionId));
  const removeSession = useAction(deleteSession);
  const [isConfirming, setIsConfirming] = useState(false);

  // The same Session can be open twice in the stack and be deleted from the upper screen.
  if (!session) {
    return (
      <Screen header={<ScreenHeader title="Workout" onBack={navigation.goBack} />}>
        <EmptyState
          icon="trash-can-outline"
          title="This workout was deleted"
          message="It no longer counts toward your reports."
          className="flex-1 pb-24"
        />
      </Screen>
    );
  }

  function confirmDeletion(): void {
    navigation.goBack();
    removeSession(sessionId);
    showToast('Workout deleted');
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Workout"
          onBack={navigation.goBack}
          trailing={
            <IconButton
              icon="trash-can-outline"
              color={colors.error}
              aria-label="Delete workout"
              onPress={() => setIsConfirming(true)}
            />
          }
        />
      }
    >
      <SessionSummary session={session} />
      <SessionSets session={session} />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete this workout?"
        message={[
          'It will be removed from your calendar, totals, streak and personal bests.',
          session.planId && 'Your plan stays on its current day.',
          session.syncedToHealth && 'The copy in your health app stays there.',
        ]
          .filter(Boolean)
          .join(' ')}
        confirmLabel="Delete"
        isDestructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function SessionSets({ session }: { session: Session }): ReactElement {
  const formatSet = useSetFormatter();

  if (session.sets.length === 0) {
    return (
      <EmptyState
        icon="format-list-checks"
        title="No sets logged"
        message="Only the time and calories of this workout were recorded."
      />
    );
  }

  return (
    <View className="gap-2">
      <SectionHeader title="Sets" className="px-1 pb-1 pt-2" />
      {[...groupSetsByExercise(session.sets)].map(([exerciseId, sets]) => (
        <LoggedExerciseRow
          key={exerciseId}
          exerciseId={exerciseId}
          description={sets.map(formatSet).join(', ')}
        >
          <SetList sets={sets} />
        </LoggedExerciseRow>
      ))}
    </View>
  );
}
