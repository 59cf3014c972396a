import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { mergeClasses } from '@/components/ui/class-names';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { PRODUCT_IDS, type ProductId } from '@/lib/domain/entitlement';
import { calculateYearlySavingPercent } from '@/lib/domain/pricing';
import type { Product } from '@/lib/services/billing';

import { PRODUCT_TEXT } from './premium-text';

const TILE_CLASSES = 'min-h-[92px] flex-1 items-center justify-center rounded-option border-2 p-2';

interface ProductOptionsProps {
  products: Product[];
  selectedId: ProductId;
  onSelect: (productId: ProductId) => void;
  isDisabled: boolean;
}

export function ProductOptions({
  products,
  selectedId,
  onSelect,
  isDisabled,
}: ProductOptionsProps): ReactElement {
  const monthly = products.find(({ id }) => id === 'monthly');
  const yearly = products.find(({ id }) => id === 'yearly');
  const savingPercent =
    monthly && yearly ? calculateYearlySavingPercent(monthly.price, yearly.price) : 0;

  return (
    <View role="radiogroup" aria-label="Premium options" className="mt-2 flex-row gap-2">
      {products.map(({ id, displayPrice }) => {
        const { title, period } = PRODUCT_TEXT[id];
        const isSelected = id === selectedId;
        const saving = id === 'yearly' && savingPercent > 0 ? `Save ${savingPercent}%` : undefined;
        return (
          <Pressable
            key={id}
            role="radio"
            aria-label={`${title}, ${displayPrice} ${period}`}
            aria-checked={isSelected}
            accessibilityHint={saving}
            disabled={isDisabled}
            haptic="selection"
            onPress={() => onSelect(id)}
            className={mergeClasses(
              TILE_CLASSES,
              isSelected ? 'border-accent bg-accent/14' : 'border-border bg-raised',
            )}
          >
            <Text variant="label" className={isSelected ? 'text-accent' : 'text-subdued'}>
              {title}
            </Text>
            <Text variant="cardTitle" numberOfLines={1} adjustsFontSizeToFit>
              {displayPrice}
            </Text>
            <Text variant="caption" className="text-center text-subdued">
              {period}
            </Text>
            {saving ? (
              <View className="absolute -top-3 rounded-full bg-accent px-1.5 py-0.5">
                <Text
                  variant="caption"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                  className="font-bold text-inverse"
                >
                  {saving}
                </Text>
              </View>
            ) : null}
          </Pressable>
        );
      })}
    </View>
  );
}

/** Has the height of `ProductOptions`, so that the tiles do not move when the prices arrive. */
export function ProductOptionsSkeleton(): ReactElement {
  return (
    <View accessible aria-label="Loading prices" aria-busy className="mt-2 flex-row gap-2">
      {PRODUCT_IDS.map((id) => (
        <View key={id} className={mergeClasses(TILE_CLASSES, 'gap-2 border-divider bg-raised')}>
          <Text variant="label" className="text-secondary">
            {PRODUCT_TEXT[id].title}
          </Text>
          <ActivityIndicator aria-hidden color={colors.secondary} />
        </View>
      ))}
    </View>
  );
}
