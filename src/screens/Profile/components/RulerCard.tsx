import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FieldError } from '@/components/FieldError';
import { spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { Ruler, type RulerProps } from './Ruler';

interface RulerCardProps extends RulerProps {
  error: string | null;
  /** The inputs that hold the value. */
  children: ReactNode;
}

/** A number that is typed into `children` or set with the ruler under them. */
export function RulerCard({ error, children, ...rulerProps }: RulerCardProps): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  useAnnouncement(error);
  return (
    <Card>
      <View style={[styles.inputs, !isTextLarge && styles.narrowInputs]}>{children}</View>
      <FieldError message={error} align="center" />
      <Ruler {...rulerProps} />
      <AppText aria-hidden variant="caption" align="center">
        {t('onboarding.rulerHint')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  inputs: { width: '100%', alignSelf: 'center', gap: spacing.md },
  narrowInputs: { maxWidth: 230 },
});
