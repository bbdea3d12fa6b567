import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useToast } from '@/components/ToastProvider';
import { spacing } from '@/constants/layout';
import { useProfile } from '@/hooks/useProfile';
import { useSave } from '@/hooks/useSave';
import { formatDistance } from '@/utils/units';
import { type ActiveWalk, isRecording, isTrackFull } from '@/utils/walks/activeWalk';

import { useWalkRecorder } from '../hooks/useActiveWalk';

interface LiveControlsProps {
  walk: ActiveWalk;
  onFinish: () => void;
  onDiscard: () => void;
}

export function LiveControls({ walk, onFinish, onDiscard }: LiveControlsProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { unitSystem } = useProfile();
  const recorder = useWalkRecorder();
  const save = useSave();
  const [dialog, setDialog] = useState<'finish' | 'discard' | 'tooShort' | null>(null);
  const { distanceM, pointCount } = walk.statistics;

  const resumeWalk = (): Promise<void> =>
    recorder.resume().catch(() => showToast({ message: t('walks.access.startFailed') }));

  function confirmDialog(): void {
    setDialog(null);
    if (dialog === 'finish') onFinish();
    else onDiscard();
  }

  return (
    <>
      <View style={styles.row}>
        <Button
          label={t(isRecording(walk) ? 'walks.live.pause' : 'walks.live.resume')}
          icon={isRecording(walk) ? Pause : Play}
          variant="tonal"
          tone={isRecording(walk) ? 'neutral' : 'primary'}
          disabled={isTrackFull(walk)}
          onPress={isRecording(walk) ? () => save(recorder.pause()) : resumeWalk}
          style={styles.button}
        />
        <Button
          label={t('walks.live.finish')}
          icon={Flag}
          onPress={() => setDialog(pointCount > 0 ? 'finish' : 'tooShort')}
          style={styles.button}
        />
      </View>
      {!isRecording(walk) && (
        <Button
          label={t('walks.live.discard')}
          variant="ghost"
          tone="destructive"
          size="small"
          onPress={() => setDialog('discard')}
        />
      )}
      {dialog && (
        <ConfirmDialog
          visible
          title={t(`walks.live.${dialog}Title`)}
          message={t(`walks.live.${dialog}Message`, { distance: formatDistance(distanceM, unitSystem) })}
          confirmLabel={t(dialog === 'finish' ? 'walks.live.finishConfirm' : 'walks.live.discard')}
          cancelLabel={t('walks.live.keepWalking')}
          destructive={dialog !== 'finish'}
          onConfirm={confirmDialog}
          onCancel={() => setDialog(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: 140 },
});
