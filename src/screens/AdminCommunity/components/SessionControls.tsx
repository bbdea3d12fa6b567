import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Radio from 'lucide-react-native/icons/radio';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type LiveSessionDetails,
  useCancelLiveSessionMutation,
  useEndLiveSessionMutation,
  useStartLiveSessionMutation,
} from '@/api/generated';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/layout';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { useRequestToast } from '@/screens/Community/hooks/useRequestToast';
import { useServices } from '@/services/ServicesContext';
import { formatSessionStart } from '@/utils/community/times';
import { formatTime } from '@/utils/dates';

import { SessionBadge } from './SessionBadge';
import { calculateNextRepeat } from '../sessionForm';

type Transition = 'start' | 'end' | 'cancel';

export function SessionControls({ session }: { session: LiveSessionDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { clock } = useServices();
  const runRequest = useRequestToast();
  const [start] = useStartLiveSessionMutation();
  const [end] = useEndLiveSessionMutation();
  const [cancel] = useCancelLiveSessionMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [transition, setTransition] = useState<Transition | null>(null);
  const { id: sessionId, state, topic, startsAt } = session;
  const values = { topic, startsAt, streamUrl: session.streamUrl ?? '' };

  const editAction: SheetAction = {
    label: t('community.editor.editTitle'),
    icon: Pencil,
    onPress: () =>
      navigation.navigate('AdminLiveSessionEditor', { sessionId, values, isLive: state === 'live' }),
  };
  const repeatAction: SheetAction = {
    label: t('community.sessions.repeat'),
    icon: Repeat,
    onPress: () =>
      navigation.navigate('AdminLiveSessionEditor', {
        values: { ...values, startsAt: calculateNextRepeat(new Date(startsAt), clock.now()).toISOString() },
      }),
  };
  const cancelAction: SheetAction = {
    label: t('community.sessions.cancel.action'),
    icon: CalendarX,
    destructive: true,
    onPress: () => setTransition('cancel'),
  };
  const actionsByState = {
    scheduled: [editAction, repeatAction, cancelAction],
    live: [editAction, repeatAction],
    ended: [repeatAction],
    cancelled: [repeatAction],
  };

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.text}>
          <SessionBadge state={state} />
          <AppText variant="cardTitle" role="heading">
            {formatSessionStart(new Date(startsAt), clock.now())}
          </AppText>
          {topic ? <AppText>{topic}</AppText> : null}
          <AppText variant="caption" numberOfLines={1}>
            {session.streamUrl}
          </AppText>
        </View>
        <IconButton
          icon={Ellipsis}
          variant="muted"
          label={t('community.sessions.options')}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {state === 'scheduled' && (
        <Button
          icon={Radio}
          label={t('community.sessions.start.action')}
          onPress={() => setTransition('start')}
        />
      )}
      {state === 'live' && (
        <>
          <Button
            variant="tonal"
            tone="destructive"
            label={t('community.sessions.end.action')}
            onPress={() => setTransition('end')}
          />
          <AppText variant="caption" align="center">
            {t('community.sessions.endsAt', { time: formatTime(new Date(session.expiresAt)) })}
          </AppText>
        </>
      )}
      <ActionSheet
        visible={isMenuOpen}
        title={t('community.sessions.options')}
        actions={actionsByState[state]}
        onClose={() => setIsMenuOpen(false)}
      />
      {(['start', 'end', 'cancel'] as const).map((name) => (
        <ConfirmDialog
          key={name}
          visible={transition === name}
          title={t(`community.sessions.${name}.title`)}
          message={t(`community.sessions.${name}.message`)}
          confirmLabel={t(`community.sessions.${name}.confirm`)}
          cancelLabel={t('common.notNow')}
          destructive={name !== 'start'}
          onConfirm={() => {
            setTransition(null);
            void runRequest({ start, end, cancel }[name]({ sessionId }));
          }}
          onCancel={() => setTransition(null)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1, gap: spacing.xs },
});
