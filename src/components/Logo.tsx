import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '@/constants/colors';

import { AppText } from './AppText';

const STEM_PATH = 'M17 53C15 34 18 12 30 11c5-.4 8 3 8 9';
const FLOWER_PATH =
  'M38 19c-7 0-9.5 6-9.5 12 0 5-1.5 8-4.5 11 4 1.5 7 .5 9-1.5 1 2.5 3 4 5 5 2-1 4-2.5 5-5 2 2 5 3 9 1.5-3-3-4.5-6-4.5-11 0-6-2.5-12-9.5-12z';

interface LogoProps {
  size?: number;
  showName?: boolean;
  /** Omits the blue tile, for use on a blue surface. */
  onPrimary?: boolean;
}

export function Logo({ size = 36, showName = false, onPrimary = false }: LogoProps): ReactNode {
  const { t } = useTranslation();
  const nameSize = Math.max(14, size * 0.55);
  return (
    <View style={[styles.row, { gap: onPrimary ? 2 : size / 4 }]}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        {!onPrimary && <Rect width={64} height={64} rx={15} fill={colors.primary} />}
        <Path d={STEM_PATH} fill="none" stroke={colors.primaryBorder} strokeWidth={3} strokeLinecap="round" />
        <Path d={FLOWER_PATH} fill={colors.onPrimary} />
      </Svg>
      {showName && (
        <AppText
          variant="cardTitle"
          color={onPrimary ? 'onPrimary' : 'title'}
          allowFontScaling={false}
          style={{ fontSize: nameSize, lineHeight: nameSize * 1.3 }}
        >
          {t('common.appName')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
