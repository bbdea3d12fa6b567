import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetPointsQuery } from '@/api/generated';
import { Badge } from '@/components/Badge';

export function StreakBadge(): ReactNode {
  const { t } = useTranslation();
  const streakDays = useGetPointsQuery().data?.streakDays;
  if (!streakDays) return null;
  return <Badge tone="points" icon={Flame} label={t('plan.streak', { count: streakDays })} />;
}
