import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeError } from '@/api/apiError';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';

import { CODE_LENGTH, CodeField } from './CodeField';
import { useCooldown } from '../hooks/useCooldown';

const RESEND_COOLDOWN_SECONDS = 30;

interface CodeStepProps {
  email: string;
  submitLabel: string;
  /** Rejects with the API's error when the code is refused. */
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<unknown>;
}

export function CodeStep({ email, submitLabel, onSubmit, onResend }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const cooldown = useCooldown(RESEND_COOLDOWN_SECONDS);
  const [code, setCode] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [notice, setNotice] = useState<{ variant: 'error' | 'success'; message: string } | null>(null);

  function showError(error: unknown) {
    const message = describeError(error, {
      code_invalid: t('auth.code.wrong'),
      code_expired: t('auth.code.expired'),
      too_many_attempts: t('auth.code.tooManyAttempts'),
      too_many_codes: t('auth.email.tooMany'),
      email_in_use: t('auth.code.emailInUse'),
    });
    setNotice({ variant: 'error', message });
  }

  async function submitCode(typedCode: string) {
    if (typedCode.length < CODE_LENGTH)
      return setNotice({ variant: 'error', message: t('auth.code.incomplete') });
    setIsSubmitting(true);
    await onSubmit(typedCode).catch(showError);
    setIsSubmitting(false);
  }

  function changeCode(typedCode: string) {
    // A seventh digit leaves the code unchanged, and must not spend another attempt.
    if (isSubmitting || typedCode === code) return;
    setCode(typedCode);
    setNotice(null);
    if (typedCode.length === CODE_LENGTH) void submitCode(typedCode);
  }

  function resendCode() {
    cooldown.restart();
    setCode('');
    onResend().then(() => setNotice({ variant: 'success', message: t('auth.code.resent') }), showError);
  }

  const isCoolingDown = cooldown.remainingSeconds > 0;
  return (
    <Screen
      header={<ScreenHeader />}
      footer={<Button label={submitLabel} loading={isSubmitting} onPress={() => void submitCode(code)} />}
    >
      <Heading title={t('auth.code.title')} subtitle={t('auth.code.subtitle')} />
      <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} style={styles.email}>
        {email}
      </AppText>
      <CodeField value={code} onChange={changeCode} invalid={notice?.variant === 'error'} />
      {notice && <Notice {...notice} />}
      <Button
        label={
          isCoolingDown
            ? t('auth.code.resendIn', { seconds: cooldown.remainingSeconds })
            : t('auth.code.resend')
        }
        variant="ghost"
        size="small"
        tone={isCoolingDown ? 'neutral' : 'primary'}
        disabled={isCoolingDown}
        onPress={resendCode}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ email: { marginTop: -spacing.md, marginBottom: spacing.sm } });
