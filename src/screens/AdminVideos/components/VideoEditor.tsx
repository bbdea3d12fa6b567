import { useVideoPlayer, VideoView } from 'expo-video';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AdminVideo } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { CueList } from './CueList';
import { DeleteVideoButton } from './DeleteVideoButton';
import { StatusBadge } from './StatusBadge';
import { VideoFields } from './VideoFields';
import { useVideoEditor } from '../hooks/useVideoEditor';

const SECTIONS = ['details', 'cues'] as const;

export function VideoEditor({ video }: { video: AdminVideo }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const player = useVideoPlayer(video.streamUrl);
  const { form, pendingOutcome, hasFieldErrors, errorMessage, submit } = useVideoEditor(video);
  const cues = useController({ control: form.control, name: 'cues' }).field;
  const { isDirty } = form.formState;
  const guard = useDiscardGuard(isDirty);
  const [isUnpublishing, setIsUnpublishing] = useState(false);
  const [chosenSection, setChosenSection] = useState<(typeof SECTIONS)[number]>('details');
  // Every field that can be invalid is under Details, and its error must be visible.
  const section = hasFieldErrors ? 'details' : chosenSection;
  const isPublished = video.status === 'published';

  function pausePreview(): number {
    player.pause();
    return player.currentTime;
  }

  function viewAsMember(): void {
    player.pause();
    navigation.navigate('Workout', { videoId: video.id });
  }

  const footer = (
    <>
      {errorMessage ? <Notice variant="error" message={errorMessage} /> : null}
      <View style={[styles.row, styles.footerRow]}>
        <Button
          label={t('common.save')}
          variant={isPublished ? 'primary' : 'secondary'}
          disabled={!isDirty || pendingOutcome !== null}
          loading={pendingOutcome === 'saved'}
          onPress={() => submit('saved')}
          style={styles.footerButton}
        />
        <Button
          label={t(isPublished ? 'adminVideos.editor.unpublish' : 'adminVideos.editor.publish')}
          variant={isPublished ? 'secondary' : 'primary'}
          disabled={pendingOutcome !== null}
          loading={pendingOutcome !== null && pendingOutcome !== 'saved'}
          onPress={() => (isPublished ? setIsUnpublishing(true) : submit('published'))}
          style={styles.footerButton}
        />
      </View>
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('adminVideos.editor.title')} />} footer={footer}>
      <View style={styles.preview}>
        <VideoView
          player={player}
          nativeControls
          // A SurfaceView ignores the rounded corners and lags behind the scrolling content on Android.
          surfaceType="textureView"
          aria-label={t('adminVideos.editor.preview')}
          style={styles.video}
        />
      </View>
      <View style={[styles.row, styles.statusRow]}>
        <StatusBadge status={video.status} />
        <Button
          size="small"
          variant="ghost"
          icon={Eye}
          label={t('adminVideos.editor.viewAsMember')}
          onPress={viewAsMember}
        />
      </View>
      {video.isFilmed && (
        <SegmentedControl
          label={t('adminVideos.editor.sections.label')}
          options={SECTIONS.map((value) => ({ value, label: t(`adminVideos.editor.sections.${value}`) }))}
          value={section}
          onChange={setChosenSection}
        />
      )}
      {section === 'details' ? (
        <VideoFields control={form.control} isFilmed={video.isFilmed} />
      ) : (
        <CueList
          cues={cues.value}
          durationSec={video.durationSec}
          pausePreview={pausePreview}
          onChange={cues.onChange}
        />
      )}
      {!video.isFilmed && <AppText variant="caption">{t('adminVideos.editor.starterNote')}</AppText>}
      {video.status === 'draft' && (
        <DeleteVideoButton
          videoId={video.id}
          onDeleted={() => {
            guard.allowLeaving();
            navigation.goBack();
          }}
        />
      )}
      <ConfirmDialog
        visible={isUnpublishing}
        title={t('adminVideos.editor.unpublishTitle')}
        message={t('adminVideos.editor.unpublishMessage')}
        confirmLabel={t('adminVideos.editor.unpublish')}
        onConfirm={() => {
          setIsUnpublishing(false);
          submit('unpublished');
        }}
        onCancel={() => setIsUnpublishing(false)}
      />
      <DiscardDialog {...guard.dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    aspectRatio: 4 / 3,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.black,
  },
  video: { width: '100%', height: '100%' },
  row: { flexDirection: 'row', gap: spacing.sm },
  statusRow: { flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  footerRow: { flexWrap: 'wrap' },
  footerButton: { flexGrow: 1, minWidth: '40%' },
});
