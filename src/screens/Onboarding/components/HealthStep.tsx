import { LinearGradient } from 'expo-linear-gradient';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Heading } from '@/components/Heading';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Logo } from '@/components/Logo';
import { colors, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useMember } from '@/session/hooks';
import { requestHealthAccess } from '@/trackers/healthAccess';

import { PermissionStep } from './PermissionStep';

interface HealthStepProps {
  onAnswer: (isGranted: boolean) => void;
}

export function HealthStep({ onAnswer }: HealthStepProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const store = t(`trackers.health.${member.services.healthStore.name}`);
  return (
    <PermissionStep
      step="health"
      allowLabel={t('onboarding.health.allow')}
      requestPermission={() => requestHealthAccess(member)}
      onAnswer={onAnswer}
    >
      <Heading title={t('onboarding.health.title', { store })} subtitle={t('onboarding.health.subtitle')} />
      <LinearGradient
        aria-hidden
        colors={[colors.primary, colors.primaryDeep]}
        end={{ x: 1, y: 1 }}
        style={styles.apps}
      >
        <View style={styles.appIcon}>
          <Logo size={56} />
        </View>
        <ArrowRightLeft size={28} color={colors.onPrimary} />
        <View style={styles.appIcon}>
          <Heart size={44} color={colors.protein} fill={colors.protein} />
        </View>
      </LinearGradient>
      <ListCard>
        <ListRow icon={Footprints} tone="steps" {...t('onboarding.health.steps', { returnObjects: true })} />
        <ListRow icon={RefreshCw} tone="water" {...t('onboarding.health.save', { returnObjects: true })} />
      </ListCard>
    </PermissionStep>
  );
}

const styles = StyleSheet.create({
  apps: {
    flexGrow: 1,
    maxHeight: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    borderRadius: radii.featured,
  },
  appIcon: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
