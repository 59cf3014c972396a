import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CoachCover } from '@/components/coach/coach-cover';
import { ProfileTags } from '@/components/profile/profile-tags';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { GOAL_LABELS } from '@/constants/labels';
import { colors } from '@/constants/theme';
import { useStore } from '@/hooks/use-store';
import { formatHeight, formatWeight } from '@/lib/domain/units';

export function ProfileCard(): ReactElement | null {
  const navigation = useNavigation();
  const profile = useStore((state) => state.profile);
  const weightKg = useStore((state) => state.weightEntries.at(-1)?.kg);
  if (!profile) return null;

  const title = profile.complete ? GOAL_LABELS[profile.goal] : 'Finish your profile';
  const measurements = [
    profile.heightCm === null ? 'Add height' : formatHeight(profile.heightCm, profile.units),
    weightKg === undefined ? 'Add weight' : formatWeight(weightKg, profile.units),
  ].join(' · ');

  return (
    <Pressable
      aria-label="Edit profile"
      accessibilityHint={`${title}, ${measurements}`}
      onPress={() => navigation.navigate('EditProfile')}
      className="flex-row items-center gap-3 rounded-card border border-border bg-card p-4 pr-3"
    >
      <View className="h-[72px] w-[72px] overflow-hidden rounded-full border border-accent/35 bg-accent/14">
        <CoachCover
          character={profile.gender}
          cover="portrait"
          contentPosition="top"
          className="mt-1.5 h-[130px]"
        />
      </View>
      <View className="flex-1 gap-1.5">
        <View>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="meta">{measurements}</Text>
        </View>
        <ProfileTags level={profile.level} focusAreas={profile.focusAreas} />
      </View>
      <Icon name="chevron-right" color={colors.secondary} />
    </Pressable>
  );
}
