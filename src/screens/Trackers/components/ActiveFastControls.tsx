import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/layout';
import { useToday } from '@/hooks/useClock';
import { useSave } from '@/hooks/useSave';
import { useMember } from '@/session/hooks';
import { stopFast } from '@/trackers/fasts';
import { formatTime } from '@/utils/dates';
import type { Fast } from '@/utils/trackers/fasting';

import { formatDuration, formatRelativeDay } from '../format';
import { FastStartSheet } from '../modals/FastStartSheet';

export function ActiveFastControls({ active, previous }: { active: Fast; previous?: Fast }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const save = useSave();
  const today = useToday();
  const [overlay, setOverlay] = useState<'start' | 'end' | null>(null);
  const startTime = formatTime(active.startAt);

  function endFast(): void {
    setOverlay(null);
    void save(stopFast(member));
  }

  return (
    <>
      <View style={styles.times}>
        <Touchable
          aria-label={t('trackers.fasting.editStart', { time: startTime })}
          onPress={() => setOverlay('start')}
          style={styles.time}
        >
          <View style={styles.editable}>
            <AppText variant="cardTitle">{startTime}</AppText>
            <Pencil size={15} color={colors.secondary} />
          </View>
          <AppText variant="caption" align="center">
            {t('trackers.fasting.started', { day: formatRelativeDay(active.startAt, today) })}
          </AppText>
        </Touchable>
        <View accessible style={styles.time}>
          <AppText variant="cardTitle">{formatTime(active.targetAt)}</AppText>
          <AppText variant="caption" align="center">
            {t('trackers.fasting.endsOn', { day: formatRelativeDay(active.targetAt, today) })}
          </AppText>
        </View>
      </View>
      <Button
        label={t('trackers.fasting.end')}
        variant="tonal"
        tone="fasting"
        onPress={() => setOverlay('end')}
      />
      {overlay === 'start' && (
        <FastStartSheet active={active} previous={previous} onClose={() => setOverlay(null)} />
      )}
      <ConfirmDialog
        visible={overlay === 'end'}
        title={t('trackers.fasting.endDialog.title')}
        message={t('trackers.fasting.endDialog.message', { duration: formatDuration(active.elapsedSec) })}
        confirmLabel={t('trackers.fasting.endDialog.confirm')}
        cancelLabel={t('trackers.fasting.endDialog.cancel')}
        onConfirm={endFast}
        onCancel={() => setOverlay(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row' },
  time: { flex: 1, minHeight: MIN_TOUCH_TARGET, alignItems: 'center' },
  editable: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
