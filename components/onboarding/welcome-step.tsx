import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RestoreButton } from '@/components/backup/restore-button';
import { AppLogo } from '@/components/brand/app-logo';
import { CoachView } from '@/components/coach/coach-view';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useStore } from '@/hooks/use-store';
import type { Gender } from '@/lib/domain/profile';

import { RecoveryNotice } from './recovery-notice';

const MIN_WIDTH_FOR_LARGE_TITLE = 360;

interface WelcomeStepProps {
  character: Gender;
  onStart: () => void;
  onSkip: () => void;
}

export function WelcomeStep({ character, onStart, onSkip }: WelcomeStepProps): ReactElement {
  const isRecovery = useStore((state) => state.storageIssues.length > 0);
  const prefersReducedMotion = useReducedMotion();
  const titleVariant =
    useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_TITLE ? 'mainTitle' : 'screenTitle';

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
        animationKey="curl-to-press"
        character={character}
        isPlaying={!prefersReducedMotion}
        accessibilityLabel="Your coach lifting a pair of dumbbells"
        className="-mx-5 min-h-[140px] grow"
      />
      <Text role="heading" variant={titleVariant} className="text-center">
        {isRecovery ? (
          'Welcome back'
        ) : (
          <>
            One pair of dumbbells.{'\n'}
            <Text variant={titleVariant} className="text-accent">
              Thirty days.
            </Text>
          </>
        )}
      </Text>
      {isRecovery ? (
        <RecoveryNotice />
      ) : (
        <Text className="text-center text-secondary">
          A plan built around you, and a coach who shows every move.
        </Text>
      )}
    </Screen>
  );
}
