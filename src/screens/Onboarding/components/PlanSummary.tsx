import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberProfile } from '@/api/generated';
import { Button } from '@/components/Button';
import { Celebration } from '@/components/Celebration';
import { Heading } from '@/components/Heading';
import { HeroScreen } from '@/components/HeroScreen';
import { Notice } from '@/components/Notice';
import { getFirstName } from '@/utils/text';
import celebrateImage from '@assets/illustrations/celebrate.webp';

import { DailyTargets } from './DailyTargets';
import { PlanPreview } from './PlanPreview';

interface PlanSummaryProps {
  profile: MemberProfile;
  onFinish: () => void;
}

export function PlanSummary({ profile, onFinish }: PlanSummaryProps): ReactNode {
  const { t } = useTranslation();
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
        <PlanPreview />
        <DailyTargets profile={profile} />
        {!profile.isFastingOffered && <Notice message={t('onboarding.summary.noDeficit')} />}
      </HeroScreen>
      <Celebration />
    </>
  );
}
