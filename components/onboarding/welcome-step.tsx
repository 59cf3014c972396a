import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RestoreButton } from '@/components/backup/restore-button';
import { AppLogo } from '@/components/brand/app-logo';
import { CoachView } from '@/components/coach/coach-view';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useStore } from '@/hooks/use-store';
import type { Gender } from '@/lib/domain/profile';

import { RecoveryNotice } from './recovery-notice';

interface WelcomeStepProps {
  character: Gender;
  onStart: () => void;
  onSkip: () => void;
}

export function WelcomeStep({ character, onStart, onSkip }: WelcomeStepProps): ReactElement {
  const isRecovery = useStore((state) => state.storageIssues.length > 0);

  return (
    <Screen
      contentClassName="px-5 pb-2"
      footerClassName="gap-1 border-t-0 px-5 pb-1"
      header={
        <View className="flex-row items-center gap-2.5 px-5 pt-3">
          <AppLogo size={36} />
          <Text variant="mainTitle" className="flex-1">
            Pairlift
          </Text>
          <Button label="Skip" variant="text" size="small" className="-mx-3" onPress={onSkip} />
        </View>
      }
      footer={
        <>
          <Button
            label={isRecovery ? 'Check my answers' : 'Get started'}
            haptic="impact"
            onPress={onStart}
          />
          <RestoreButton />
        </>
      }
    >
      <CoachView
        animationKey="dumbbell-biceps-curl"
        character={character}
        accessibilityLabel="Your coach doing dumbbell curls"
        className="-mx-5 min-h-[140px] grow"
      />
      <Text role="heading" variant="screenTitle" className="text-center">
        {isRecovery ? (
          'Welcome back'
        ) : (
          <>
            One pair of dumbbells.{'\n'}
            <Text variant="screenTitle" className="text-accent">
              Thirty days.
            </Text>
          </>
        )}
      </Text>
      {isRecovery ? (
        <RecoveryNotice />
      ) : (
        <Text className="text-center text-secondary">
          A plan built around you, and a coach who shows every move. No account needed.
        </Text>
      )}
    </Screen>
  );
}
