import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { spacing } from '@/constants/layout';

const BENEFITS = [
  { name: 'plan', icon: CalendarCheck },
  { name: 'library', icon: CirclePlay },
  { name: 'packages', icon: Package },
] as const;

export function PremiumBenefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <IconTile icon={icon} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t(`billing.benefits.${name}.title`)}</AppText>
            <AppText variant="small">{t(`billing.benefits.${name}.description`)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
