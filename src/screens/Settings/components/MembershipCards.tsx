import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gem from 'lucide-react-native/icons/gem';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetEntitlementQuery, useGetPointsQuery } from '@/api/generated';
import { CardRow } from '@/components/CardRow';
import { StatCard } from '@/components/StatCard';
import { colors } from '@/constants/colors';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { formatNumber } from '@/utils/numbers';

/** Shown in place of a value that has not loaded. */
const UNKNOWN_VALUE = '–';

export function MembershipCards(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isEntitlementKnown = useGetEntitlementQuery().data !== undefined;
  const membership = t(useEntitlement().premiumActive ? 'common.premium' : 'settings.free');
  const balance = useGetPointsQuery().data?.balance;
  const chevron = <ChevronRight size={18} color={colors.secondary} />;

  return (
    <CardRow>
      <StatCard
        icon={Gem}
        label={t('settings.subscription')}
        value={isEntitlementKnown ? membership : UNKNOWN_VALUE}
        trailing={chevron}
        onPress={() => navigation.navigate('Subscription')}
      />
      <StatCard
        icon={Star}
        tone="points"
        label={t('settings.points')}
        value={balance === undefined ? UNKNOWN_VALUE : formatNumber(balance)}
        trailing={chevron}
        onPress={() => navigation.navigate('Points')}
      />
    </CardRow>
  );
}
