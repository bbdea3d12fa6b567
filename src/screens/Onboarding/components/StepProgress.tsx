import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

import { SECTIONS, type StepName, STEPS } from '../steps';

/** The current section's name, above one bar per section. */
export function StepProgress({ step }: { step: StepName }): ReactNode {
  const { t } = useTranslation();
  const reachedSteps = STEPS.slice(0, STEPS.indexOf(step) + 1);
  const sections = SECTIONS.map(({ name, steps }) => ({
    label: t(`onboarding.sections.${name}`),
    progress: steps.filter((sectionStep) => reachedSteps.includes(sectionStep)).length / steps.length,
  }));

  return (
    <View style={styles.container}>
      <AppText variant="label" color="primary" align="center" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
        {sections.findLast(({ progress }) => progress > 0)?.label}
      </AppText>
      <View style={styles.bars}>
        {sections.map((section) => (
          <View key={section.label} style={styles.bar}>
            <ProgressBar {...section} height={6} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  bars: { flexDirection: 'row', gap: spacing.xs },
  bar: { flex: 1 },
});
