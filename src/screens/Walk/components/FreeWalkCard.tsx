import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { Landscape } from './Landscape';
import type { WalkLauncher } from '../hooks/useWalkLauncher';

export function FreeWalkCard({ launcher }: { launcher: WalkLauncher }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <Landscape />
      <View style={styles.body}>
        <View>
          <AppText variant="cardTitle" color="onPrimary" role="heading">
            {t('walks.freeWalk')}
          </AppText>
          <AppText variant="small" color="onPrimaryMuted">
            {t('walks.overview.freeDescription')}
          </AppText>
        </View>
        <Button
          label={t('walks.overview.start')}
          icon={Play}
          variant="onPrimary"
          disabled={launcher.problem !== null}
          onPress={() => launcher.startWalk(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.featured, backgroundColor: colors.primary },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
