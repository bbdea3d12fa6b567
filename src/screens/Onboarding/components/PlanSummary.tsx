import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberProfile } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Celebration } from '@/components/Celebration';
import { Divider } from '@/components/Divider';
import { Heading } from '@/components/Heading';
import { HeroScreen } from '@/components/HeroScreen';
import { Notice } from '@/components/Notice';
import { StatRow } from '@/components/StatRow';
import { formatNumber } from '@/utils/numbers';
import { getFirstName } from '@/utils/text';
import { formatVolume } from '@/utils/units';
import celebrateImage from '@assets/illustrations/celebrate.webp';

interface PlanSummaryProps {
  profile: MemberProfile;
  onFinish: () => void;
}

export function PlanSummary({ profile, onFinish }: PlanSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatGrams = (grams: number) => t('onboarding.summary.grams', { grams });
  const planTraits = [t(`plan.goals.${profile.goal}`), t(`plan.levels.${profile.level}`)];
  if (profile.lowImpact) planTraits.push(t('onboarding.lowImpact.label'));

  return (
    <>
      <HeroScreen
        image={celebrateImage}
        heightRatio={0.34}
        background="screen"
        footer={<Button label={t('onboarding.summary.start')} onPress={onFinish} />}
      >
        <Heading
          title={t('onboarding.summary.title', { name: getFirstName(profile.displayName) })}
          subtitle={planTraits.join(' · ')}
          align="center"
        />
        <Card>
          <AppText variant="label" role="heading">
            {t('onboarding.summary.targets')}
          </AppText>
          <StatRow
            items={[
              { label: t('onboarding.calories.unit'), value: formatNumber(profile.kcalTarget) },
              {
                label: t('onboarding.summary.water'),
                value: formatVolume(profile.waterTargetMl, profile.unitSystem),
                color: 'waterText',
              },
            ]}
            size="large"
          />
          <Divider />
          <StatRow
            items={[
              {
                label: t('onboarding.summary.protein'),
                value: formatGrams(profile.proteinTargetG),
                color: 'proteinText',
              },
              {
                label: t('onboarding.summary.carbs'),
                value: formatGrams(profile.carbTargetG),
                color: 'carbsText',
              },
              {
                label: t('onboarding.summary.fat'),
                value: formatGrams(profile.fatTargetG),
                color: 'fatText',
              },
            ]}
          />
        </Card>
        {!profile.isFastingOffered && <Notice message={t('onboarding.summary.noDeficit')} />}
        <Card>
          <AppText variant="label" role="heading">
            {t('onboarding.summary.plan')}
          </AppText>
          <AppText>{t('onboarding.summary.planDescription')}</AppText>
        </Card>
      </HeroScreen>
      <Celebration />
    </>
  );
}
