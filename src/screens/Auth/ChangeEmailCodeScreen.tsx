import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeEmailMutation, useRequestEmailChangeMutation } from '@/api/generated';
import { useToast } from '@/components/ToastProvider';
import type { ScreenProps } from '@/navigation/types';

import { CodeStep } from './components/CodeStep';

export function ChangeEmailCodeScreen({ navigation, route }: ScreenProps<'ChangeEmailCode'>): ReactNode {
  const { t } = useTranslation();
  const { email } = route.params;
  const { showToast } = useToast();
  const [requestEmailChange] = useRequestEmailChangeMutation();
  const [changeEmail] = useChangeEmailMutation();

  async function confirmEmail(code: string) {
    await changeEmail({ codeVerification: { email, code } }).unwrap();
    showToast({ message: t('auth.changeEmail.changed') });
    navigation.popTo('Settings');
  }

  return (
    <CodeStep
      email={email}
      submitLabel={t('auth.changeEmail.submit')}
      onSubmit={confirmEmail}
      onResend={() => requestEmailChange({ codeRequest: { email } }).unwrap()}
    />
  );
}
