import Baby from 'lucide-react-native/icons/baby';
import Feather from 'lucide-react-native/icons/feather';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower-2';
import Sprout from 'lucide-react-native/icons/sprout';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';

import { GOAL_IMAGES } from '../goalImages';
import type { AnswerForm } from '../useAnswerForm';
import { OptionGroup } from './OptionGroup';

const GOALS = ['fat_burn', 'core', 'full_body', 'mobility'] as const;
const LEVELS = [
  { value: 'beginner', icon: Sprout },
  { value: 'intermediate', icon: Flower },
  { value: 'advanced', icon: Flame },
] as const;

export function GoalField({ draft, error, updateDraft }: AnswerForm) {
  const { t } = useTranslation();
  const options = GOALS.map((value) => ({
    value,
    image: GOAL_IMAGES[value],
    ...t(`onboarding.goal.options.${value}`, { returnObjects: true }),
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

export function LevelField({ draft, error, updateDraft }: AnswerForm) {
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

export function LowImpactField({ draft, error, updateDraft }: AnswerForm) {
  const { t } = useTranslation();
  const options = [
    { value: true, icon: Feather, ...t('onboarding.lowImpact.yes', { returnObjects: true }) },
    { value: false, icon: Zap, ...t('onboarding.lowImpact.no', { returnObjects: true }) },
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

export function PregnancyField({ draft, error, updateDraft }: AnswerForm) {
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
