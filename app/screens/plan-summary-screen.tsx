import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function PlanSummaryScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="PlanSummary" />}>{null}</Screen>;
}
