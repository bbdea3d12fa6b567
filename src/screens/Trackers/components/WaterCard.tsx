import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { StatCard } from '@/components/StatCard';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { formatVolume } from '@/utils/units';

import { GlassRow } from './GlassRow';
import { formatWaterProgress } from '../format';
import { useWater } from '../hooks/useWater';

export function WaterCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { totalMl, targetMl, glassMl, units, isLoading, addWater } = useWater();
  const amount = formatVolume(glassMl, units);
  const progress = formatWaterProgress(totalMl, targetMl, units);

  return (
    <StatCard
      testID="water-card"
      label={isLoading ? t('trackers.water.title') : t('trackers.water.cardLabel', { progress })}
      icon={Droplet}
      tone="water"
      onPress={() => navigation.navigate('Water')}
      action={
        <Button
          label={amount}
          aria-label={t('trackers.water.add', { amount })}
          icon={Plus}
          variant="tonal"
          tone="water"
          size="small"
          onPress={() => void addWater(glassMl)}
        />
      }
    >
      <GlassRow glassCount={Math.round(targetMl / glassMl)} progress={totalMl / targetMl} />
    </StatCard>
  );
}
