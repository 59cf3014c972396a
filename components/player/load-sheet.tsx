import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/components/ui/class-names';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLoadUnit } from '@/hooks/use-load-unit';
import { useSelectableLoadsKg } from '@/hooks/use-selectable-loads';
import { useStore } from '@/hooks/use-store';
import { getExercise } from '@/lib/catalog/exercises';
import { convertLoadFromKg } from '@/lib/domain/loads/load-units';
import { compareLoads } from '@/lib/domain/loads/owned-loads';
import type { LoggedSet } from '@/lib/domain/session';

interface LoadSheetProps {
  set: Pick<LoggedSet, 'exerciseId' | 'loadKg'>;
  onSelect: (loadKg: number) => void;
  onClose: () => void;
}

/** Open while mounted. Selecting a load also closes it. */
export function LoadSheet({ set, onSelect, onClose }: LoadSheetProps): ReactElement {
  const unit = useLoadUnit();
  const loadsKg = useSelectableLoadsKg();
  const hasOwnedDumbbells = useStore((state) => state.settings.ownedDumbbells !== undefined);

  return (
    <Sheet
      isOpen
      title={`Load in ${unit}`}
      subtitle={`Per dumbbell · ${getExercise(set.exerciseId).name}`}
      onClose={onClose}
    >
      <View role="radiogroup" className="-m-1 flex-row flex-wrap">
        {loadsKg.map((loadKg) => {
          const load = convertLoadFromKg(loadKg, unit);
          const isSelected = compareLoads(loadKg, set.loadKg ?? 0) === 0;
          return (
            <View key={loadKg} className="w-1/5 p-1">
              <Pressable
                role="radio"
                aria-label={`${load} ${unit}`}
                aria-checked={isSelected}
                haptic="selection"
                className={mergeClasses(
                  'h-11 items-center justify-center rounded-input',
                  isSelected ? 'bg-accent' : 'bg-raised',
                )}
                onPress={() => {
                  onSelect(loadKg);
                  onClose();
                }}
              >
                <Text
                  variant="rowTitle"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  className={isSelected ? 'text-inverse' : 'text-foreground'}
                >
                  {load}
                </Text>
              </Pressable>
            </View>
          );
        })}
      </View>
      {!hasOwnedDumbbells && (
        <Text variant="meta">
          Add your dumbbells in Settings to see only your weights and to learn when to go heavier.
        </Text>
      )}
    </Sheet>
  );
}
