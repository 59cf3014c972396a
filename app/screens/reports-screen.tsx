import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function ReportsScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Reports" />}>{null}</Screen>;
}
