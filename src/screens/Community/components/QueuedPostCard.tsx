import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { spacing } from '@/constants/layout';
import { useSave } from '@/hooks/useSave';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useMember } from '@/session/hooks';
import { useAppSelector } from '@/store/hooks';
import type { Job } from '@/store/outboxSlice';
import type { QueuedPost } from '@/sync/areas/community';
import { draftValue, isDraftEmpty } from '@/utils/community/postDraft';

import { describeCommunityError } from '../describeCommunityError';
import { AchievementTile } from './AchievementTile';
import { DraftPhoto } from './PostPhoto';

/** A post in the outbox: being sent, waiting for a connection, or refused. */
export function QueuedPostCard({ job }: { job: Job<QueuedPost> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { jobs, outbox } = useMember();
  const save = useSave();
  const [draft, setDraft] = useStoredValue(draftValue);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isDelayed = useAppSelector((state) => !state.outbox.isOnline || state.outbox.hasLastSyncFailed);
  const { text, photo, attachment } = job.payload;

  async function moveToDraft(): Promise<void> {
    const isMoved = await save(setDraft({ text, photo, attachment }).then(() => jobs.remove(job.id)));
    if (isMoved) navigation.navigate('Compose');
  }

  return (
    <Card>
      {job.rejection ? (
        <Notice
          variant="error"
          title={t('community.queued.refused')}
          message={describeCommunityError(job.rejection)}
        />
      ) : (
        <Notice
          icon={CloudUpload}
          message={t(isDelayed ? 'community.queued.waiting' : 'community.queued.sending')}
        />
      )}
      {text ? <AppText numberOfLines={4}>{text}</AppText> : null}
      {photo && <DraftPhoto photo={photo} />}
      {attachment && <AchievementTile achievement={attachment.preview} />}
      {(job.rejection || isDelayed) && (
        <View style={styles.actions}>
          {job.rejection && (
            <Button
              size="small"
              variant="tonal"
              label={t('common.retry')}
              onPress={() => void save(jobs.retry(job.id))}
            />
          )}
          {job.rejection && isDraftEmpty(draft) && (
            <Button
              size="small"
              variant="tonal"
              label={t('common.edit')}
              onPress={() => void moveToDraft()}
            />
          )}
          <Button
            size="small"
            variant="tonal"
            tone="neutral"
            label={t('common.discard')}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        </View>
      )}
      <ConfirmDialog
        visible={isConfirmingDiscard}
        title={t('community.queued.discardTitle')}
        message={t('community.queued.discardMessage')}
        confirmLabel={t('community.queued.discardConfirm')}
        destructive
        onConfirm={() => {
          setIsConfirmingDiscard(false);
          void save(outbox.discardJob(job));
        }}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
