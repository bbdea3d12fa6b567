import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { formatTimer } from '@/utils/dates';

interface LeaveWorkoutSheetProps {
  visible: boolean;
  /** The time that she must still play before the workout counts. */
  missingSec: number;
  isAtEnd: boolean;
  canSkipDay: boolean;
  onKeepGoing: () => void;
  onContinueLater: () => void;
  onEnd: () => void;
  onClose: () => void;
}

export function LeaveWorkoutSheet({
  visible,
  missingSec,
  isAtEnd,
  canSkipDay,
  onKeepGoing,
  onContinueLater,
  onEnd,
  onClose,
}: LeaveWorkoutSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet
      visible={visible}
      title={t(isAtEnd ? 'player.leave.endTitle' : 'player.leave.title')}
      onClose={onClose}
    >
      <AppText>
        {missingSec > 0
          ? t('player.leave.short', { time: formatTimer(missingSec) })
          : t('player.leave.counted')}
      </AppText>
      <Button
        label={t(isAtEnd ? 'player.leave.playSkipped' : 'player.leave.keepGoing')}
        onPress={onKeepGoing}
      />
      {missingSec > 0 ? (
        <>
          <Button variant="tonal" label={t('player.leave.continueLater')} onPress={onContinueLater} />
          <Button
            variant="ghost"
            label={t(canSkipDay ? 'plan.skipDay' : 'player.leave.end')}
            onPress={onEnd}
          />
        </>
      ) : (
        <Button variant="tonal" label={t('player.leave.finish')} onPress={onEnd} />
      )}
    </BottomSheet>
  );
}
