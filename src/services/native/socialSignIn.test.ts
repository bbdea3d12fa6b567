import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';

import { createSocialSignIn } from './socialSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
  isErrorWithCode: (error: object) => 'code' in error,
}));

const { requestCredential, providers } = createSocialSignIn();

it('offers only Apple on iOS when no Google client id is configured', () => {
  expect(providers).toEqual(['apple']);
});

it('sends Apple the hashed nonce and the server the raw one', async () => {
  (signInAsync as jest.Mock).mockResolvedValue({
    identityToken: 'token',
    authorizationCode: 'code',
    fullName: { givenName: 'Tester' },
  });

  const credential = await requestCredential('apple');

  expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'SHA-256(raw-nonce)' }));
  expect(credential).toEqual({
    provider: 'apple',
    identityToken: 'token',
    nonce: 'raw-nonce',
    authorizationCode: 'code',
    displayName: 'Tester',
  });
});

it('resolves to null when the Apple sheet is cancelled', async () => {
  (signInAsync as jest.Mock).mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await requestCredential('apple')).toBeNull();
});

it("returns Google's token and leaves no Google session on the phone", async () => {
  (GoogleSignin.signIn as jest.Mock).mockResolvedValue({
    type: 'success',
    data: { idToken: 'token', user: { givenName: 'Tester' } },
  });

  expect(await requestCredential('google')).toEqual({
    provider: 'google',
    identityToken: 'token',
    displayName: 'Tester',
  });
  expect(GoogleSignin.signOut).toHaveBeenCalled();
});
