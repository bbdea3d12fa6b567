import { zodResolver } from '@hookform/resolvers/zod';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveLiveSessionMutation } from '@/api/generated';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/DateTimeField';
import { DiscardDialog } from '@/components/DiscardDialog';
import { FormTextField } from '@/components/FormTextField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { describeCommunityError } from '@/screens/Community/describeCommunityError';
import { useServices } from '@/services/ServicesContext';
import { MAX_LENGTHS } from '@/utils/community/limits';
import { createId } from '@/utils/ids';

import { calculateNextRepeat, createSessionForm, createSessionSchema, type SessionForm } from './sessionForm';

export function AdminLiveSessionEditorScreen({
  navigation,
  route,
}: ScreenProps<'AdminLiveSessionEditor'>): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { sessionId, values, isLive = false } = route.params ?? {};
  // Fixed for the life of the screen, so that saving again after a failure creates no duplicate.
  const [ids] = useState(() => ({ session: sessionId ?? createId(), repeat: createId() }));
  const defaultValues = values
    ? { ...values, startsAt: new Date(values.startsAt), isRepeated: false }
    : createSessionForm(clock.now());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createSessionSchema(clock, sessionId ? defaultValues.startsAt : undefined)),
    defaultValues,
  });
  const [saveSession, { error, isLoading }] = useSaveLiveSessionMutation();
  const guard = useDiscardGuard(formState.isDirty);

  async function submitForm({ topic, streamUrl, startsAt, isRepeated }: SessionForm): Promise<void> {
    async function saveAt(id: string, start: Date): Promise<boolean> {
      const liveSessionInput = { topic, streamUrl, startsAt: start.toISOString() };
      return !(await saveSession({ sessionId: id, liveSessionInput })).error;
    }

    if (!(await saveAt(ids.session, startsAt))) return;
    if (isRepeated && !(await saveAt(ids.repeat, calculateNextRepeat(startsAt, clock.now())))) return;
    guard.allowLeaving();
    if (sessionId) navigation.goBack();
    else navigation.popTo('AdminLiveSessions', { period: 'upcoming' });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(sessionId ? 'community.editor.editTitle' : 'community.editor.newTitle')}
          leading="close"
        />
      }
      footer={
        <>
          {error ? <Notice variant="error" message={describeCommunityError(error)} /> : null}
          <Button
            label={t(sessionId ? 'common.save' : 'community.editor.schedule')}
            loading={isLoading}
            onPress={() => void handleSubmit(submitForm)()}
          />
        </>
      }
    >
      {!isLive && (
        <Controller
          control={control}
          name="startsAt"
          render={({ field, fieldState }) => (
            <DateTimeField
              label={t('community.editor.startsAt')}
              value={field.value}
              minimumDate={clock.now()}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="streamUrl"
        label={t('community.editor.streamUrl')}
        hint={t('community.editor.streamUrlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="topic"
        label={t('community.editor.topic')}
        maxCharacters={MAX_LENGTHS.topic}
      />
      {!values && (
        <Controller
          control={control}
          name="isRepeated"
          render={({ field }) => (
            <SettingGroup>
              <SettingRow
                icon={Repeat}
                label={t('community.sessions.repeat')}
                description={t('community.editor.repeatDescription')}
                checked={field.value}
                onCheckedChange={field.onChange}
              />
            </SettingGroup>
          )}
        />
      )}
      <DiscardDialog {...guard.dialogProps} />
    </Screen>
  );
}
