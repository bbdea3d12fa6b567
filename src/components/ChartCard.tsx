import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

interface ChartCardProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

export function ChartCard({ title, subtitle, children }: ChartCardProps): ReactNode {
  return (
    <Card>
      <View>
        <AppText variant="section" role="heading">
          {title}
        </AppText>
        {subtitle ? <AppText variant="small">{subtitle}</AppText> : null}
      </View>
      {children}
    </Card>
  );
}
