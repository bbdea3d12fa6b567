import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { describeError, isApiError } from '@/api/apiError';
import { type Provider, useSignInWithProviderMutation } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useServices } from '@/services/ServicesContext';
import { useSessionManager } from '@/session/hooks';

export function SocialButtons(): ReactNode {
  const { t } = useTranslation();
  const { socialSignIn } = useServices();
  const sessions = useSessionManager();
  const [signInWithProvider] = useSignInWithProviderMutation();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn(provider: Provider) {
    setErrorMessage(null);
    setIsSigningIn(true);
    try {
      const credential = await socialSignIn.requestCredential(provider);
      if (credential) await sessions.signIn(await signInWithProvider({ socialSignIn: credential }).unwrap());
    } catch (error) {
      const isUnreachable = isApiError(error) && error.status === null;
      setErrorMessage(isUnreachable ? describeError(error) : t('auth.welcome.socialFailed'));
    } finally {
      setIsSigningIn(false);
    }
  }

  if (socialSignIn.providers.length === 0) return null;
  if (isSigningIn)
    return (
      <ActivityIndicator
        aria-label={t('auth.welcome.signingIn')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  return (
    <>
      <View style={styles.row}>
        {socialSignIn.providers.map((provider) => (
          <View key={provider} style={styles.column}>
            <socialSignIn.Button provider={provider} onPress={() => void signIn(provider)} />
          </View>
        ))}
      </View>
      {errorMessage ? <Notice variant="error" message={errorMessage} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
  spinner: { height: 48 },
});
