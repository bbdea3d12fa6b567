import Baby from 'lucide-react-native/icons/baby';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import coreImage from '@assets/illustrations/goal-core.webp';
import fatBurnImage from '@assets/illustrations/goal-fat-burn.webp';
import fullBodyImage from '@assets/illustrations/goal-full-body.webp';
import mobilityImage from '@assets/illustrations/goal-mobility.webp';
import highImpactImage from '@assets/illustrations/impact-high.webp';
import lowImpactImage from '@assets/illustrations/impact-low.webp';
import advancedImage from '@assets/illustrations/level-advanced.webp';
import beginnerImage from '@assets/illustrations/level-beginner.webp';
import intermediateImage from '@assets/illustrations/level-intermediate.webp';

import type { AnswerForm } from '../useAnswerForm';
import { OptionGroup } from './OptionGroup';

const GOALS = [
  { value: 'fat_burn', image: fatBurnImage },
  { value: 'core', image: coreImage },
  { value: 'full_body', image: fullBodyImage },
  { value: 'mobility', image: mobilityImage },
] as const;
const LEVELS = [
  { value: 'beginner', image: beginnerImage },
  { value: 'intermediate', image: intermediateImage },
  { value: 'advanced', image: advancedImage },
] as const;

export function GoalField({ draft, error, updateDraft }: AnswerForm): ReactNode {
  const { t } = useTranslation();
  const options = GOALS.map((goal) => ({
    ...goal,
    ...t(`onboarding.goal.options.${goal.value}`, { returnObjects: true }),
  }));
  return (
    <OptionGroup
      label={t('onboarding.goal.label')}
      options={options}
      value={draft.goal}
      onChange={(goal) => updateDraft({ goal })}
      error={error}
    />
  );
}

export function LevelField({ draft, error, updateDraft }: AnswerForm): ReactNode {
  const { t } = useTranslation();
  const options = LEVELS.map((level) => ({
    ...level,
    ...t(`onboarding.level.options.${level.value}`, { returnObjects: true }),
  }));
  return (
    <OptionGroup
      label={t('onboarding.level.label')}
      options={options}
      value={draft.level}
      onChange={(level) => updateDraft({ level })}
      error={error}
    />
  );
}

export function LowImpactField({ draft, error, updateDraft }: AnswerForm): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: true, image: lowImpactImage, ...t('onboarding.lowImpact.yes', { returnObjects: true }) },
    { value: false, image: highImpactImage, ...t('onboarding.lowImpact.no', { returnObjects: true }) },
  ];
  return (
    <OptionGroup
      label={t('onboarding.lowImpact.label')}
      options={options}
      value={draft.lowImpact}
      onChange={(lowImpact) => updateDraft({ lowImpact })}
      error={error}
    />
  );
}

export function PregnancyField({ draft, error, updateDraft }: AnswerForm): ReactNode {
  const { t } = useTranslation();
  const hasMobilityGoal = draft.goal === 'mobility';
  const options = [
    { value: true, icon: Baby, ...t('onboarding.pregnancy.yes', { returnObjects: true }) },
    { value: false, icon: UserRound, ...t('onboarding.pregnancy.no', { returnObjects: true }) },
  ];
  return (
    <>
      <OptionGroup
        label={t('onboarding.pregnancy.label')}
        options={options}
        value={draft.isPregnantOrBreastfeeding}
        onChange={(isPregnantOrBreastfeeding) => updateDraft({ isPregnantOrBreastfeeding })}
        error={error}
      />
      {draft.isPregnantOrBreastfeeding && (
        <Notice
          title={t('onboarding.pregnancy.advice')}
          message={t(
            hasMobilityGoal ? 'onboarding.pregnancy.hasMobility' : 'onboarding.pregnancy.suggestMobility',
          )}
          actionLabel={hasMobilityGoal ? undefined : t('onboarding.pregnancy.switchToMobility')}
          onAction={() => updateDraft({ goal: 'mobility' })}
        />
      )}
    </>
  );
}
