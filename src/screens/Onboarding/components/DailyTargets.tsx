import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberProfile } from '@/api/generated';
import { CardRow } from '@/components/CardRow';
import { StatCard } from '@/components/StatCard';
import { formatNumber } from '@/utils/numbers';
import { formatVolume } from '@/utils/units';

export function DailyTargets({ profile }: { profile: MemberProfile }): ReactNode {
  const { t } = useTranslation();
  return (
    <CardRow>
      <StatCard
        icon={Flame}
        tone="carbs"
        label={t('onboarding.summary.calories')}
        value={formatNumber(profile.kcalTarget)}
        caption={t('onboarding.summary.kcalPerDay')}
      />
      <StatCard
        icon={Droplet}
        tone="water"
        label={t('onboarding.summary.water')}
        value={formatVolume(profile.waterTargetMl, profile.unitSystem)}
        caption={t('onboarding.summary.perDay')}
      />
    </CardRow>
  );
}
