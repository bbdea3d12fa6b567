import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { describeError, toApiError } from '@/api/apiError';
import { Button } from '@/components/Button';
import { Heading } from '@/components/Heading';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TextField } from '@/components/TextField';

// Only the shape is checked here. The server validates fully, and accepts international addresses.
const emailSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/),
});

interface EmailStepProps {
  title: string;
  subtitle: string;
  /** Rejects with the API's error when no code was sent. */
  onRequestCode: (email: string) => Promise<unknown>;
  onEnterCode: (email: string) => void;
}

export function EmailStep({ title, subtitle, onRequestCode, onEnterCode }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: '' },
  });

  const [rateLimitedEmail, setRateLimitedEmail] = useState<string | null>(null);

  const submit = handleSubmit(async ({ email }) => {
    setRateLimitedEmail(null);
    try {
      await onRequestCode(email);
      onEnterCode(email);
    } catch (error) {
      const message = describeError(error, {
        validation_failed: t('auth.email.invalid'),
        too_many_codes: t('auth.email.tooMany'),
        service_unavailable: t('auth.email.unavailable'),
      });
      setError('email', { type: 'server', message });
      if (toApiError(error).code === 'too_many_codes') setRateLimitedEmail(email);
    }
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button label={t('auth.email.send')} loading={formState.isSubmitting} onPress={() => void submit()} />
      }
    >
      <Heading title={title} subtitle={subtitle} />
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState: { error } }) => (
          <TextField
            label={t('auth.email.label')}
            placeholder={t('auth.email.placeholder')}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submit()}
            error={error && (error.type === 'server' ? error.message : t('auth.email.invalid'))}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            testID="email-input"
          />
        )}
      />
      {rateLimitedEmail && formState.errors.email?.type === 'server' && (
        <Button
          label={t('auth.email.haveCode')}
          variant="tonal"
          onPress={() => onEnterCode(rateLimitedEmail)}
        />
      )}
    </Screen>
  );
}
