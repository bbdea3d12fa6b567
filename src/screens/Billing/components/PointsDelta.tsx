import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { formatNumber } from '@/utils/numbers';

interface PointsDeltaProps {
  delta: number;
}

export function PointsDelta({ delta }: PointsDeltaProps): ReactNode {
  return (
    <AppText variant="button" color={delta > 0 ? 'pointsText' : 'body'}>
      {`${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`}
    </AppText>
  );
}
