import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '@/constants/colors';
import { normaliseDegrees } from '@/utils/geo/geodesy';

import { useHeading } from '../hooks/useHeading';

interface DirectionArrowProps {
  /** Degrees from north to the next point. */
  bearing: number;
  /** Her direction of travel, used when the phone has no compass. */
  course: number | null;
}

function nameDirection(turnDegrees: number): 'ahead' | 'behind' | 'left' | 'right' {
  if (Math.abs(turnDegrees) <= 45) return 'ahead';
  if (Math.abs(turnDegrees) >= 135) return 'behind';
  return turnDegrees > 0 ? 'right' : 'left';
}

export function DirectionArrow({ bearing, course }: DirectionArrowProps): ReactNode {
  const { t } = useTranslation();
  const turnDegrees = normaliseDegrees(bearing - (useHeading() ?? course ?? 0));
  return (
    <View
      accessible
      role="img"
      aria-label={t(`walks.live.direction.${nameDirection(turnDegrees)}`)}
      style={{ transform: [{ rotate: `${turnDegrees}deg` }] }}
    >
      <Navigation2 size={28} color={colors.onPrimary} fill={colors.onPrimary} />
    </View>
  );
}
