import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestEmailChangeMutation } from '@/api/generated';
import type { ScreenProps } from '@/navigation/types';

import { EmailStep } from './components/EmailStep';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactNode {
  const { t } = useTranslation();
  const [requestEmailChange] = useRequestEmailChangeMutation();

  return (
    <EmailStep
      title={t('auth.changeEmail.title')}
      subtitle={t('auth.changeEmail.subtitle')}
      onRequestCode={(email) => requestEmailChange({ codeRequest: { email } }).unwrap()}
      onEnterCode={(email) => navigation.navigate('ChangeEmailCode', { email })}
    />
  );
}
