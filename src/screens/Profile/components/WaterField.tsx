import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Stepper } from '@/components/Stepper';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { formatVolume } from '@/utils/units';

import { GLASS_VOLUME_ML } from '../profileDraft';
import { PROFILE_LIMITS } from '../profileLimits';
import type { AnswerForm } from '../useAnswerForm';

const GLASS_PATH = 'M1 1h24l-3 32a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3z';
const WATER_PATH = 'M1.8 9c4-2.5 7.5 2.5 11.2 0s7.2 2.5 11.2 0L22 33a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3z';

export function WaterField({ draft, updateDraft }: AnswerForm): ReactNode {
  const { t } = useTranslation();
  const { minimum, maximum } = PROFILE_LIMITS.waterTargetMl;
  const glassVolumeMl = GLASS_VOLUME_ML[draft.unitSystem];
  const glassCount = Math.round(draft.waterTargetMl / glassVolumeMl);
  const lowerTargetMl = Math.round((glassCount - 1) * glassVolumeMl);
  const higherTargetMl = Math.round((glassCount + 1) * glassVolumeMl);

  return (
    <Card>
      <Stepper
        label={t('onboarding.water.label')}
        valueText={formatVolume(draft.waterTargetMl, draft.unitSystem)}
        canDecrement={lowerTargetMl >= minimum}
        canIncrement={higherTargetMl <= maximum}
        onDecrement={() => updateDraft({ waterTargetMl: lowerTargetMl })}
        onIncrement={() => updateDraft({ waterTargetMl: higherTargetMl })}
      />
      <Divider />
      <View aria-hidden style={styles.glasses}>
        {Array.from({ length: glassCount }, (_, index) => (
          <Svg key={index} width={26} height={37}>
            <Path d={GLASS_PATH} fill={colors.waterTint} />
            <Path d={WATER_PATH} fill={colors.water} />
          </Svg>
        ))}
      </View>
      <AppText variant="small" align="center">
        {t('onboarding.water.glasses', { count: glassCount })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Two rows are reserved, so that a sheet does not move under her finger as glasses are added.
  glasses: {
    minHeight: 82,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
