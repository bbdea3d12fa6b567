import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { Notice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { MIN_TOUCH_TARGET } from '@/constants/layout';

import { WorkoutPickerSheet } from './WorkoutPickerSheet';
import { WorkoutRow } from '../components/WorkoutRow';

interface WorkoutListFieldProps {
  value: VideoSummary[];
  error?: string;
  onChange: (videos: VideoSummary[]) => void;
}

export function WorkoutListField({ value: videos, error, onChange }: WorkoutListFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const toggleVideo = (video: VideoSummary): void => {
    const otherVideos = videos.filter(({ id }) => id !== video.id);
    onChange(otherVideos.length < videos.length ? otherVideos : [...videos, video]);
  };
  const moveVideoUp = (video: VideoSummary, index: number): void => {
    const reordered = videos.filter(({ id }) => id !== video.id);
    reordered.splice(index - 1, 0, video);
    onChange(reordered);
  };

  return (
    <>
      <SectionHeader title={t('billing.packages.workouts')} />
      <AppText variant="small">{t('billing.admin.workoutsHint')}</AppText>
      {videos.length > 0 && (
        <ListCard>
          {videos.map((video, index) => (
            <WorkoutRow
              key={video.id}
              video={video}
              action={
                <View style={styles.actions}>
                  {index > 0 && (
                    <IconButton
                      icon={ArrowUp}
                      label={t('billing.admin.moveUp', { title: video.title })}
                      onPress={() => moveVideoUp(video, index)}
                    />
                  )}
                  <IconButton
                    icon={X}
                    label={t('billing.admin.remove', { title: video.title })}
                    onPress={() => toggleVideo(video)}
                  />
                </View>
              }
            />
          ))}
        </ListCard>
      )}
      {error ? <Notice variant="error" message={error} /> : null}
      <Button
        label={t('billing.admin.chooseWorkouts')}
        icon={Plus}
        variant="tonal"
        onPress={() => setIsPickerOpen(true)}
      />
      <WorkoutPickerSheet
        visible={isPickerOpen}
        selectedVideos={videos}
        onToggle={toggleVideo}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Always two buttons wide, so that the first row lays out like the others.
  actions: { width: 2 * MIN_TOUCH_TARGET, flexDirection: 'row', justifyContent: 'flex-end' },
});
