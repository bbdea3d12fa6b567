import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community';
import {
  type QuestionDetails,
  type QuestionState,
  useGetLiveSessionQuery,
  useReviewQuestionMutation,
} from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useNow } from '@/hooks/useClock';
import type { ScreenProps } from '@/navigation/types';
import { QuestionCard } from '@/screens/Community/components/QuestionCard';
import { useRequestToast } from '@/screens/Community/hooks/useRequestToast';
import { useSocketEvents } from '@/screens/Community/hooks/useSocketEvents';
import { AGE_REFRESH_INTERVAL_MS, formatAge } from '@/utils/community/times';

import { ActionRow, type RowAction } from './components/ActionRow';
import { SessionControls } from './components/SessionControls';
import { AnswerSheet } from './modals/AnswerSheet';

const QUESTION_STATES = ['queued', 'answered', 'dismissed'] as const;

export function AdminLiveSessionScreen({ route }: ScreenProps<'AdminLiveSession'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const { sessionId } = route.params;
  const runRequest = useRequestToast();
  const [state, setState] = useState<QuestionState>('queued');
  const [answering, setAnswering] = useState<QuestionDetails | null>(null);
  const session = useGetLiveSessionQuery({ sessionId });
  const questions = communityApi.useSessionQuestionPagesInfiniteQuery({ sessionId, state });
  const [reviewQuestion] = useReviewQuestionMutation();
  useSocketEvents();

  function listActions(question: QuestionDetails): RowAction[] {
    const moveQuestion = (nextState: QuestionState): void =>
      void runRequest(reviewQuestion({ questionId: question.id, questionReview: { state: nextState } }));
    const actionsByState: Record<QuestionState, RowAction[]> = {
      queued: [
        { label: t('community.queue.dismiss'), tone: 'neutral', onPress: () => moveQuestion('dismissed') },
        { label: t('community.queue.answer'), onPress: () => setAnswering(question) },
      ],
      answered: [{ label: t('community.queue.editAnswer'), onPress: () => setAnswering(question) }],
      dismissed: [{ label: t('community.queue.requeue'), onPress: () => moveQuestion('queued') }],
    };
    return actionsByState[question.state];
  }

  return (
    <Screen header={<ScreenHeader title={t('community.live.screenTitle')} />} scroll={false} padded={false}>
      <PagedList
        query={questions}
        onRefresh={session.refetch}
        skeletonHeight={130}
        header={
          <>
            {session.currentData && <SessionControls session={session.currentData} />}
            <SectionHeader title={t('community.queue.title')} />
            <SegmentedControl
              label={t('community.queue.title')}
              options={QUESTION_STATES.map((value) => ({
                value,
                label: t(`community.queue.states.${value}`),
              }))}
              value={state}
              onChange={setState}
            />
          </>
        }
        empty={<EmptyState icon={MessageCircleQuestionMark} title={t(`community.queue.empty.${state}`)} />}
        renderItem={(question) => (
          <QuestionCard
            question={question}
            caption={`${question.authorName} · ${formatAge(new Date(question.createdAt), now)}`}
          >
            <ActionRow actions={listActions(question)} />
          </QuestionCard>
        )}
      />
      <AnswerSheet question={answering} onClose={() => setAnswering(null)} />
    </Screen>
  );
}
