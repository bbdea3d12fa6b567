import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCodeMutation, useVerifyCodeMutation } from '@/api/generated';
import type { ScreenProps } from '@/navigation/types';
import { useSessionManager } from '@/session/hooks';

import { CodeStep } from './components/CodeStep';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const sessions = useSessionManager();
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();

  async function signIn(code: string) {
    await sessions.signIn(await verifyCode({ codeVerification: { email, code } }).unwrap());
  }

  return (
    <CodeStep
      email={email}
      submitLabel={t('auth.code.submit')}
      onSubmit={signIn}
      onResend={() => requestCode({ codeRequest: { email } }).unwrap()}
    />
  );
}
