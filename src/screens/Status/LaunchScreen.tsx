import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useGetProfileQuery } from '@/api/generated';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useSessionManager } from '@/session/hooks';

/** Shown until her profile has loaded for the first time on this phone. */
export function LaunchScreen(): ReactNode {
  const { t } = useTranslation();
  const sessions = useSessionManager();
  const { error, refetch } = useGetProfileQuery();
  return (
    <Screen contentStyle={styles.content}>
      {error ? (
        <>
          <QueryError error={error} onRetry={refetch} />
          <Button variant="ghost" label={t('sync.signOut')} onPress={() => void sessions.signOut()} />
        </>
      ) : (
        <View style={styles.loading}>
          <Logo size={72} />
          <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  loading: { alignItems: 'center', gap: spacing.xl },
});
