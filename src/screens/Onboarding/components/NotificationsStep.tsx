import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Heading } from '@/components/Heading';
import { Logo } from '@/components/Logo';
import { Picture } from '@/components/Picture';
import { colors, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { useServices } from '@/services/ServicesContext';
import coachImage from '@assets/illustrations/coach.webp';

import { PermissionStep } from './PermissionStep';

interface NotificationsStepProps {
  isFastingOffered: boolean;
  onAnswer: (isGranted: boolean) => Promise<void>;
  saveError: unknown;
}

function SampleNotification({ kind }: { kind: 'water' | 'fasting' }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.notification}>
      <Logo size={38} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t(`trackers.notifications.${kind}.title`)}
        </AppText>
        <AppText variant="small" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t(`trackers.notifications.${kind}.body`)}
        </AppText>
      </View>
    </View>
  );
}

export function NotificationsStep({ isFastingOffered, ...stepProps }: NotificationsStepProps): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  return (
    <PermissionStep
      step="notifications"
      allowLabel={t('onboarding.notifications.allow')}
      requestPermission={() => push.register()}
      {...stepProps}
    >
      <Heading
        title={t('onboarding.notifications.title')}
        subtitle={t('onboarding.notifications.subtitle')}
      />
      <Picture image={coachImage} position="top" style={styles.picture} />
      <View style={styles.notifications}>
        <SampleNotification kind="water" />
        {isFastingOffered && <SampleNotification kind="fasting" />}
      </View>
    </PermissionStep>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 140, maxHeight: 280, borderRadius: radii.featured },
  // The first notification overlaps the picture.
  notifications: { gap: spacing.sm, marginTop: -48, paddingHorizontal: spacing.md },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.featured,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
});
