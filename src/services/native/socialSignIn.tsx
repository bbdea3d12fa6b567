import { GoogleSignin, GoogleSigninButton, isErrorWithCode } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Provider, SocialSignIn as SocialCredential } from '@/api/generated';
import { radii } from '@/constants/layout';

import type { SocialButtonProps, SocialSignIn } from '../SocialSignIn';

const GOOGLE_WEB_CLIENT_ID = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const GOOGLE_IOS_CLIENT_ID = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

async function requestAppleCredential(): Promise<SocialCredential | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL, AppleAuthenticationScope.FULL_NAME],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken) throw new Error('Apple returned a credential without identityToken');
    // Apple supplies the name on the first authorisation only.
    return { provider: 'apple', identityToken, nonce, authorizationCode, displayName: fullName?.givenName };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

async function requestGoogleCredential(): Promise<SocialCredential | null> {
  GoogleSignin.configure({ webClientId: GOOGLE_WEB_CLIENT_ID, iosClientId: GOOGLE_IOS_CLIENT_ID });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // The SDK would otherwise skip the account chooser for the next person who signs in on this phone.
  await GoogleSignin.signOut();
  const { idToken, user } = response.data;
  if (!idToken) throw new Error('Google returned no idToken; check EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
  return { provider: 'google', identityToken: idToken, displayName: user.givenName };
}

function SocialButton({ provider, onPress }: SocialButtonProps): ReactNode {
  if (provider === 'google')
    return <GoogleSigninButton color="light" onPress={onPress} style={styles.button} />;
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radii.card}
      onPress={onPress}
      style={styles.button}
    />
  );
}

export function createSocialSignIn(): SocialSignIn {
  const isIos = Platform.OS === 'ios';
  const providers: Provider[] = isIos ? ['apple'] : [];
  if (GOOGLE_WEB_CLIENT_ID && (!isIos || GOOGLE_IOS_CLIENT_ID)) providers.push('google');
  return {
    providers,
    Button: SocialButton,
    requestCredential: (provider) =>
      provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(),
  };
}

const styles = StyleSheet.create({
  button: { width: '100%', height: 48 },
});
