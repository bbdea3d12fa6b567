import { useIsFocused } from '@react-navigation/native';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { colors } from '@/constants/colors';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { splitSteps } from '@/utils/recipes/recipeText';

import { CheckableRow } from './CheckableRow';

export function MethodSteps({ instructions }: { instructions: string }): ReactNode {
  const { t } = useTranslation();
  useKeepAwake(useIsFocused());

  return (
    <>
      <SectionHeader title={t('recipes.detail.method')} />
      <View style={styles.keepAwake}>
        <Sun size={14} color={colors.secondary} />
        <AppText variant="caption" style={styles.fill}>
          {t('recipes.detail.keepAwake')}
        </AppText>
      </View>
      <View>
        {splitSteps(instructions).map((step, index) => (
          <CheckableRow
            key={`${index} ${step}`}
            stepNumber={index + 1}
            renderContent={(isChecked) => (
              <AppText color={isChecked ? 'secondary' : 'title'} style={[styles.fill, styles.step]}>
                {step}
              </AppText>
            )}
          />
        ))}
      </View>
      {/\boven to\b/i.test(instructions) && <Notice message={t('recipes.detail.fanOven')} />}
    </>
  );
}

const styles = StyleSheet.create({
  keepAwake: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  step: { fontSize: 16, lineHeight: 25 },
});
