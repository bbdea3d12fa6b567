import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { spacing } from '@/constants/layout';

const GUIDELINES = [
  { name: 'kindness', icon: HeartHandshake, tone: 'protein' },
  { name: 'safety', icon: Sprout, tone: 'steps' },
  { name: 'privacy', icon: Lock, tone: 'primary' },
  { name: 'promotion', icon: MegaphoneOff, tone: 'points' },
  { name: 'moderation', icon: ShieldCheck, tone: 'fasting' },
] as const;

export function GuidelineList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      <AppText>{t('community.guidelines.introduction')}</AppText>
      {GUIDELINES.map(({ name, icon, tone }) => (
        <View key={name} style={styles.row}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.text}>
            <AppText variant="bodyStrong" role="heading">
              {t(`community.guidelines.${name}.title`)}
            </AppText>
            <AppText variant="small">{t(`community.guidelines.${name}.body`)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
