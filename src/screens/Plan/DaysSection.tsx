import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { PlanTabHeader } from '@/screens/Plan/components/PlanTabHeader';

export function DaysSection(): ReactNode {
  return <Screen header={<PlanTabHeader section="days" />}>{null}</Screen>;
}
