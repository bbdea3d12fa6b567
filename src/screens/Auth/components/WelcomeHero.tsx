import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Picture } from '@/components/Picture';
import { SlideIn } from '@/components/SlideIn';
import { colors, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import welcomeImage from '@assets/illustrations/welcome.webp';

/** Each position leaves the coach's face and waving arm uncovered on a 360 pt screen. */
const FEATURES = [
  { name: 'plan', icon: CalendarCheck, tone: 'primary', position: { top: '17%', right: spacing.md } },
  { name: 'food', icon: Camera, tone: 'protein', position: { top: '47%', left: spacing.md } },
  { name: 'walks', icon: Footprints, tone: 'steps', position: { top: '57%', right: spacing.md } },
  { name: 'community', icon: Users, tone: 'fasting', position: { top: '70%', left: spacing.md } },
] as const;

/** The coach, with a label for each part of the app. Large text would cover her, so it omits the labels. */
export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const features = isTextLarge ? [] : FEATURES;
  // A short picture is cropped at her feet, so that her head stays below the status bar.
  const picturePosition = { left: '50%', top: isTextLarge ? '10%' : '30%' };
  return (
    <>
      <Picture image={welcomeImage} position={picturePosition} style={StyleSheet.absoluteFill} />
      {features.map(({ name, icon, tone, position }) => (
        <View key={name} style={[styles.anchor, position]}>
          <SlideIn offset={spacing.lg} style={styles.feature}>
            <IconTile icon={icon} tone={tone} size={28} round />
            <AppText variant="smallStrong" allowFontScaling={false}>
              {t(`auth.welcome.features.${name}`)}
            </AppText>
          </SlideIn>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
  feature: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 5,
    paddingRight: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
