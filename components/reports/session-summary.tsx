import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MainCard } from '@/components/ui/main-card';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { FEELINGS } from '@/constants/feelings';
import { colors } from '@/constants/theme';
import { useLoadUnit } from '@/hooks/use-load-unit';
import { findExercise } from '@/lib/catalog/exercises';
import { formatVolume } from '@/lib/domain/loads/load-units';
import { calculateVolumeKg } from '@/lib/domain/loads/volume';
import { formatLocalDate } from '@/lib/domain/local-date';
import type { Session } from '@/lib/domain/session';

import { SESSION_STATUS_STYLES } from './session-row';
import { SessionStats } from '@/components/session-complete/session-stats';

const INCOMPLETE_EXPLANATIONS = {
  quit: 'You ended this workout early.',
  tooFewSets: 'Fewer than half of the sets were finished.',
} as const;

export function SessionSummary({ session }: { session: Session }): ReactElement {
  const loadUnit = useLoadUnit();
  const status = SESSION_STATUS_STYLES[session.status];
  const feeling = FEELINGS.find((option) => option.feeling === session.feeling);
  const volumeKg = calculateVolumeKg(session.sets, findExercise);

  return (
    <>
      <MainCard stripColor={status.color}>
        <View className="gap-1">
          <Text role="heading" variant="mainTitle">
            {session.title}
          </Text>
          <Text variant="meta">
            {`${formatLocalDate(session.localDate, 'ddd D MMM YYYY')} · ${moment(session.startedAt).format('LT')}`}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Tag {...status} />
          {feeling && <Tag label={feeling.label} icon={feeling.icon} color={feeling.color} />}
          {volumeKg > 0 && (
            <Tag
              label={`${formatVolume(volumeKg, loadUnit)} lifted`}
              icon="weight-lifter"
              color={colors.info}
            />
          )}
        </View>
        {session.incompleteReason && (
          <Text variant="bodySmall">{INCOMPLETE_EXPLANATIONS[session.incompleteReason]}</Text>
        )}
      </MainCard>
      <SessionStats session={session} />
    </>
  );
}
