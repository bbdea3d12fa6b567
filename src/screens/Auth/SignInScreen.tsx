import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCodeMutation } from '@/api/generated';
import type { ScreenProps } from '@/navigation/types';

import { EmailStep } from './components/EmailStep';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const [requestCode] = useRequestCodeMutation();

  return (
    <EmailStep
      title={t('auth.email.title')}
      subtitle={t('auth.email.subtitle')}
      onRequestCode={(email) => requestCode({ codeRequest: { email } }).unwrap()}
      onEnterCode={(email) => navigation.navigate('SignInCode', { email })}
    />
  );
}
