import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/layout';
import type { SocialButtonProps, SocialSignIn } from '@/services/SocialSignIn';
import { createId } from '@/utils/ids';

import type { DevContext } from '../DevContext';
import { permissionSetting } from '../settings/general';

const LABELS = { apple: 'Apple', google: 'Google' };
/** Overrides the identity's address, so that each e2e test gets its own account. */
const EMAIL_SETTING_KEY = 'socialEmail';

function SocialButton({ provider, onPress }: SocialButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={[styles.button, styles[provider]]}>
      <AppText variant="button" color={provider === 'apple' ? 'onPrimary' : 'title'}>
        {LABELS[provider]}
      </AppText>
    </Touchable>
  );
}

/** Gets an identity token from the dev server. The panel's "Deny" answer cancels the sign-in. */
export function createSocialSignInStandIn({ http, settings }: DevContext): SocialSignIn {
  return {
    providers: ['apple', 'google'],
    Button: SocialButton,
    async requestCredential(provider) {
      if (settings.get(permissionSetting) === 'denied') return null;
      const email = settings.get({ key: EMAIL_SETTING_KEY, defaultValue: `${provider}@example.com` });
      const nonce = provider === 'apple' ? createId() : undefined;
      const { data } = await http.post<{ identityToken: string }>('/dev/identity-token', {
        provider,
        email,
        nonce,
      });
      return { provider, identityToken: data.identityToken, nonce };
    },
  };
}

const styles = StyleSheet.create({
  button: { minHeight: 48, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  apple: { backgroundColor: colors.title },
  google: { borderWidth: 1, borderColor: colors.outline },
});
