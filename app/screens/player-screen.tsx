import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function PlayerScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Player" />}>{null}</Screen>;
}
