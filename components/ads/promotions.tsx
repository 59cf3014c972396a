import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CoachPanel } from '@/components/premium/coach-panel';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { colors, levelColors } from '@/constants/theme';
import { usePremiumAccess } from '@/hooks/use-premium-access';
import type { CoverName } from '@/lib/catalog/cover-names';
import { EXERCISES } from '@/lib/catalog/exercises';
import type { Ad, AdPlacement } from '@/lib/services/ad-slot';

interface PromotionProps {
  title: string;
  message: string;
  cover: CoverName;
  color: string;
}

function Promotion({ title, message, cover, color }: PromotionProps): ReactElement {
  const { requirePremium } = usePremiumAccess();

  return (
    <CoachPanel cover={cover} color={color}>
      <View className="gap-1">
        <Text variant="overline" style={{ color }}>
          Ad · Premium
        </Text>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="meta" className="text-subdued">
          {message}
        </Text>
      </View>
      <Button
        label="See Premium"
        variant="outlined"
        size="small"
        className="mt-1 self-start px-4"
        onPress={() => requirePremium()}
      />
    </CoachPanel>
  );
}

function AdvancedPlansPromotion(): ReactElement {
  return (
    <Promotion
      title="Ready for more?"
      message="Take on the advanced 30-day plans."
      cover="shoulders"
      color={levelColors.advanced}
    />
  );
}

function ExercisesPromotion(): ReactElement {
  const premiumCount = EXERCISES.filter((exercise) => exercise.premium).length;
  return (
    <Promotion
      title={`${premiumCount} more exercises`}
      message="New ways to use the dumbbells you own."
      cover="arms"
      color={colors.info}
    />
  );
}

function AdFreePromotion(): ReactElement {
  return (
    <Promotion
      title="Just you and the weights"
      message="Remove ads and unlock every plan."
      cover="portrait"
      color={colors.accent}
    />
  );
}

/** The app has no ad network; these are the only ads that a release shows. */
export const PROMOTIONS: Record<AdPlacement, Ad[]> = {
  home: [{ Creative: AdvancedPlansPromotion }, { Creative: ExercisesPromotion }],
  sessionComplete: [{ Creative: AdFreePromotion }, { Creative: AdvancedPlansPromotion }],
};
