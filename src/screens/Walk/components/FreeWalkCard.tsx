import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FeaturedCard } from '@/components/FeaturedCard';

import { Landscape } from './Landscape';
import type { WalkLauncher } from '../hooks/useWalkLauncher';

export function FreeWalkCard({ launcher }: { launcher: WalkLauncher }): ReactNode {
  const { t } = useTranslation();
  return (
    <FeaturedCard
      eyebrow={t('walks.overview.freeEyebrow')}
      title={t('walks.freeWalk')}
      description={t('walks.overview.freeDescription')}
    >
      <Landscape />
      <Button
        label={t('walks.overview.start')}
        icon={Play}
        variant="onPrimary"
        disabled={launcher.problem !== null}
        onPress={() => launcher.startWalk(null)}
      />
    </FeaturedCard>
  );
}
