import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { Ad } from '@/lib/services/ad-slot';

interface AdSheetProps {
  ad: Ad;
  onClose: () => void;
}

export function AdSheet({ ad, onClose }: AdSheetProps): ReactElement {
  return (
    <Sheet isOpen title="Workout saved" onClose={onClose}>
      <ad.Creative />
      <Button label="Not now" variant="text" size="small" onPress={onClose} />
    </Sheet>
  );
}
