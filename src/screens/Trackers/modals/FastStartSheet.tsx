import { addHours } from 'date-fns/addHours';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { spacing } from '@/constants/layout';
import { useSave } from '@/hooks/useSave';
import { useMember } from '@/session/hooks';
import { correctFastStart } from '@/trackers/fasts';
import { formatTime, toLocalDate } from '@/utils/dates';
import { type Fast, findStartProblem, MAX_BACKDATE_HOURS } from '@/utils/trackers/fasting';

import { formatRelativeDay } from '../format';

interface FastStartSheetProps {
  active: Fast;
  previous?: Fast;
  onClose: () => void;
}

export function FastStartSheet({ active, previous, onClose }: FastStartSheetProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const { clock, DateTimeInput } = member.services;
  const save = useSave();
  const [startAt, setStartAt] = useState(active.startAt);
  const now = clock.now();
  const problem = findStartProblem(startAt, previous, now);
  const targetAt = addHours(startAt, active.record.targetHours);
  const inputProps = { value: startAt, onChange: (value: Date) => setStartAt(startOfMinute(value)) };

  async function saveStart(): Promise<void> {
    onClose();
    await save(correctFastStart(member, active.id, startAt));
  }

  return (
    <BottomSheet
      visible
      title={t('trackers.fasting.startSheet.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} disabled={problem !== null} onPress={saveStart} />}
    >
      <View style={styles.inputs}>
        <DateTimeInput
          mode="date"
          label={t('trackers.fasting.startSheet.date')}
          // Whole days, because iOS resets an open picker whenever a limit changes.
          minimumDate={startOfDay(addHours(now, -MAX_BACKDATE_HOURS))}
          maximumDate={endOfDay(now)}
          {...inputProps}
        />
        <DateTimeInput mode="time" label={t('trackers.fasting.startSheet.time')} {...inputProps} />
      </View>
      {problem ? (
        <Notice
          variant="error"
          message={t(`trackers.fasting.startSheet.${problem}`, { hours: MAX_BACKDATE_HOURS })}
        />
      ) : (
        <Notice
          message={t('trackers.fasting.startSheet.endsAt', {
            day: formatRelativeDay(targetAt, toLocalDate(now)),
            time: formatTime(targetAt),
          })}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } });
