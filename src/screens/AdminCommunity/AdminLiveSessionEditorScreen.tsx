import { addWeeks } from 'date-fns/addWeeks';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveLiveSessionMutation } from '@/api/generated';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/DateTimeField';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SettingGroup } from '@/components/SettingGroup';
import { SettingRow } from '@/components/SettingRow';
import { TextField } from '@/components/TextField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { describeCommunityError } from '@/screens/Community/describeCommunityError';
import { useServices } from '@/services/ServicesContext';
import { MAX_LENGTHS } from '@/utils/community/limits';
import {
  createSessionForm,
  normaliseStreamUrl,
  type SessionForm,
  validateSessionForm,
} from '@/utils/community/sessionForm';
import { createId } from '@/utils/ids';

export function AdminLiveSessionEditorScreen({
  navigation,
  route,
}: ScreenProps<'AdminLiveSessionEditor'>): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { sessionId, values, isLive = false } = route.params ?? {};
  // Fixed for the life of the screen, so that saving again after a failure creates no duplicate.
  const [ids] = useState(() => ({ session: sessionId ?? createId(), repeat: createId() }));
  const [initialForm] = useState<SessionForm>(() =>
    values
      ? { ...values, startsAt: new Date(values.startsAt), isRepeated: false }
      : createSessionForm(clock.now()),
  );
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveSession, { error, isLoading }] = useSaveLiveSessionMutation();
  const guard = useDiscardGuard(form !== initialForm);

  const errors = validateSessionForm(form, clock.now(), sessionId ? initialForm.startsAt : undefined);
  const getError = (field: keyof typeof errors): string | null =>
    hasSubmitted && errors[field] ? t(`community.editor.errors.${field}`) : null;
  const changeForm = (changes: Partial<SessionForm>): void => setForm({ ...form, ...changes });

  async function saveAt(id: string, startsAt: Date): Promise<boolean> {
    const liveSessionInput = {
      topic: form.topic,
      startsAt: startsAt.toISOString(),
      streamUrl: normaliseStreamUrl(form.streamUrl),
    };
    return !(await saveSession({ sessionId: id, liveSessionInput })).error;
  }

  async function submitForm(): Promise<void> {
    setHasSubmitted(true);
    if (Object.values(errors).includes(true) || !(await saveAt(ids.session, form.startsAt))) return;
    // `addWeeks` keeps the local time of day across a daylight-saving change.
    if (form.isRepeated && !(await saveAt(ids.repeat, addWeeks(form.startsAt, 1)))) return;
    guard.allowLeaving();
    if (sessionId) navigation.goBack();
    else navigation.popTo('AdminLiveSessions');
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
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {!isLive && (
        <DateTimeField
          label={t('community.editor.startsAt')}
          value={form.startsAt}
          minimumDate={clock.now()}
          onChange={(startsAt) => changeForm({ startsAt })}
          error={getError('startsAt')}
        />
      )}
      <TextField
        label={t('community.editor.streamUrl')}
        hint={t('community.editor.streamUrlHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={form.streamUrl}
        onChangeText={(streamUrl) => changeForm({ streamUrl })}
        error={getError('streamUrl')}
      />
      <TextField
        label={t('community.editor.topic')}
        maxCharacters={MAX_LENGTHS.topic}
        value={form.topic}
        onChangeText={(topic) => changeForm({ topic })}
        error={getError('topic')}
      />
      {!values && (
        <SettingGroup>
          <SettingRow
            icon={Repeat}
            label={t('community.sessions.repeat')}
            description={t('community.editor.repeatDescription')}
            checked={form.isRepeated}
            onCheckedChange={(isRepeated) => changeForm({ isRepeated })}
          />
        </SettingGroup>
      )}
      <DiscardDialog {...guard.dialogProps} />
    </Screen>
  );
}
