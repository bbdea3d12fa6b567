import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EarningRules } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useProfile } from '@/hooks/useProfile';
import { formatDistance, getUnitLabels } from '@/utils/units';

import { REASON_APPEARANCE } from '../ledgerReasons';
import { PointsDelta } from './PointsDelta';

interface WaysToEarnProps {
  rules: EarningRules;
}

export function WaysToEarn({ rules }: WaysToEarnProps): ReactNode {
  const { t } = useTranslation();
  const { unitSystem } = useProfile();
  const ways = [
    { reason: 'workout', points: rules.workoutPoints },
    { reason: 'walk', points: rules.walkPoints },
    { reason: 'streak', points: rules.streakPoints },
  ] as const;
  const miles = formatDistance(rules.minWalkDistanceM, 'imperial');
  const kilometres = `${rules.minWalkDistanceM / 1000} ${getUnitLabels('metric').distance}`;
  const values = {
    distance: unitSystem === 'imperial' ? `${kilometres} (${miles})` : kilometres,
    dayCount: rules.streakLengthDays,
  };

  return (
    <>
      <SectionHeader title={t('billing.earn.title')} />
      <ListCard>
        {ways.map(({ reason, points }) => (
          <ListRow
            key={reason}
            {...REASON_APPEARANCE[reason]}
            title={t(`billing.earn.${reason}.title`, values)}
            subtitle={t(`billing.earn.${reason}.description`)}
            trailing={<PointsDelta delta={points} />}
          />
        ))}
      </ListCard>
      <AppText variant="caption">
        {t('billing.earn.limit', { points: rules.maxActivityPointsPerDate })}
      </AppText>
    </>
  );
}
