import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Stepper } from '@/components/Stepper';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { formatVolume } from '@/utils/units';

import { GLASS_VOLUME_ML } from '../profileDraft';
import { PROFILE_LIMITS } from '../profileLimits';
import type { AnswerForm } from '../useAnswerForm';

/** More glasses than this do not fit in two rows. */
const MAX_LARGE_GLASS_COUNT = 10;
const GLASS_PATH = 'M1 1h24l-3 32a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3z';
const WATER_PATH = 'M1.8 9c4-2.5 7.5 2.5 11.2 0s7.2 2.5 11.2 0L22 33a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3z';

export function WaterField({ draft, updateDraft }: AnswerForm): ReactNode {
  const { t } = useTranslation();
  const { minimum, maximum } = PROFILE_LIMITS.waterTargetMl;
  const glassVolumeMl = GLASS_VOLUME_ML[draft.unitSystem];
  const glassCount = Math.round(draft.waterTargetMl / glassVolumeMl);
  const glassSize =
    glassCount > MAX_LARGE_GLASS_COUNT ? { width: 26, height: 37 } : { width: 44, height: 63 };
  const lowerTargetMl = Math.round((glassCount - 1) * glassVolumeMl);
  const higherTargetMl = Math.round((glassCount + 1) * glassVolumeMl);

  return (
    <Card>
      <Stepper
        label={t('onboarding.water.label')}
        hideLabel
        canDecrement={lowerTargetMl >= minimum}
        canIncrement={higherTargetMl <= maximum}
        onDecrement={() => updateDraft({ waterTargetMl: lowerTargetMl })}
        onIncrement={() => updateDraft({ waterTargetMl: higherTargetMl })}
      >
        <AppText variant="display" align="center" aria-live="polite" maxFontSizeMultiplier={1}>
          {formatVolume(draft.waterTargetMl, draft.unitSystem)}
        </AppText>
      </Stepper>
      <View aria-hidden style={styles.panel}>
        <View style={styles.glasses}>
          {Array.from({ length: glassCount }, (_, index) => (
            <Svg key={index} {...glassSize} viewBox="0 0 26 37">
              <Path d={GLASS_PATH} fill={colors.card} />
              <Path d={WATER_PATH} fill={colors.water} />
            </Svg>
          ))}
        </View>
      </View>
      <AppText variant="small" align="center">
        {t('onboarding.water.glasses', { count: glassCount })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height is reserved, so that a sheet does not move under her finger as glasses are added.
  panel: {
    minHeight: 166,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.waterTint,
  },
  glasses: {
    maxWidth: 264,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
