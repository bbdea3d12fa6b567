import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { communityApi } from '@/api/community';
import { type QuestionDetails, useDeleteQuestionMutation, useGetNextLiveSessionQuery } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/constants/layout';
import { useServices } from '@/services/ServicesContext';
import { formatSessionStart } from '@/utils/community/times';

import { LiveSessionCard } from './components/LiveSessionCard';
import { OfflineNotice } from './components/OfflineNotice';
import { QuestionCard } from './components/QuestionCard';
import { ReminderSetting } from './components/ReminderSetting';
import { useRequestToast } from './hooks/useRequestToast';
import { useSocketEvents } from './hooks/useSocketEvents';

const STATUS_TONES = {
  queued: 'primary',
  answered: 'success',
  dismissed: 'neutral',
  notReached: 'neutral',
  cancelled: 'neutral',
} as const;

function getQuestionStatus({ state, sessionState }: QuestionDetails): keyof typeof STATUS_TONES {
  if (state === 'queued' && sessionState === 'ended') return 'notReached';
  if (state === 'queued' && sessionState === 'cancelled') return 'cancelled';
  return state;
}

export function LiveSessionScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const runRequest = useRequestToast();
  const next = useGetNextLiveSessionQuery();
  const questions = communityApi.useMyQuestionPagesInfiniteQuery();
  const [deleteQuestion] = useDeleteQuestionMutation();
  const [deletingId, setDeletingId] = useState<string | null>(null);
  useSocketEvents();

  function confirmDelete(): void {
    if (deletingId) void runRequest(deleteQuestion({ questionId: deletingId }));
    setDeletingId(null);
  }

  return (
    <Screen header={<ScreenHeader title={t('community.live.screenTitle')} />} scroll={false} padded={false}>
      <PagedList
        query={questions}
        onRefresh={next.refetch}
        header={
          <>
            <OfflineNotice />
            {next.isLoading && <Skeleton height={320} />}
            {next.data && <LiveSessionCard nextSession={next.data.session} />}
            {next.data?.session?.state !== 'live' && <ReminderSetting />}
            <SectionHeader title={t('community.questions.title')} />
          </>
        }
        empty={
          <EmptyState
            icon={MessageCircleQuestionMark}
            title={t('community.questions.empty')}
            message={t('community.questions.emptyMessage')}
          />
        }
        renderItem={(question) => {
          const status = getQuestionStatus(question);
          return (
            <QuestionCard
              question={question}
              caption={formatSessionStart(new Date(question.sessionStartsAt), clock.now())}
              trailing={
                <>
                  <Badge label={t(`community.questions.status.${status}`)} tone={STATUS_TONES[status]} />
                  <IconButton
                    icon={Trash}
                    size={32}
                    color="secondary"
                    label={t('community.questions.delete')}
                    onPress={() => setDeletingId(question.id)}
                    style={styles.deleteButton}
                  />
                </>
              }
            />
          );
        }}
      />
      <ConfirmDialog
        visible={deletingId !== null}
        title={t('community.questions.deleteTitle')}
        message={t('community.questions.deleteMessage')}
        confirmLabel={t('common.delete')}
        destructive
        onConfirm={confirmDelete}
        onCancel={() => setDeletingId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginVertical: -spacing.md, marginRight: -spacing.md, marginLeft: -spacing.xs },
});
