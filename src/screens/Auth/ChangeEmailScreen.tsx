import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestEmailChangeMutation } from '@/api/generated';
import type { ScreenProps } from '@/navigation/types';

import { EmailStep } from './components/EmailStep';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const { t } = useTranslation();
  const [requestEmailChange] = useRequestEmailChangeMutation();

  async function sendCode(email: string) {
    await requestEmailChange({ codeRequest: { email } }).unwrap();
    navigation.navigate('ChangeEmailCode', { email });
  }

  return (
    <EmailStep
      title={t('auth.changeEmail.title')}
      subtitle={t('auth.changeEmail.subtitle')}
      onSubmit={sendCode}
    />
  );
}
