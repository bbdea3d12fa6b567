import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import type { TabParamList } from '@/navigation/types';
import { PackagesSection } from '@/screens/Billing/PackagesSection';
import { LibrarySection } from '@/screens/Library/LibrarySection';

import { DaysSection } from './DaysSection';

const SECTIONS = { days: DaysSection, library: LibrarySection, packages: PackagesSection };

export function PlanScreen({ route }: BottomTabScreenProps<TabParamList, 'Plan'>): ReactNode {
  const Section = SECTIONS[route.params?.section ?? 'days'];
  return <Section />;
}
