import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { VideoSummary } from '@/api/generated';
import { useVideoPagesInfiniteQuery } from '@/api/videos';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { SearchField } from '@/components/SearchField';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { WorkoutRow } from '../components/WorkoutRow';

interface WorkoutPickerSheetProps {
  visible: boolean;
  selectedVideos: VideoSummary[];
  onToggle: (video: VideoSummary) => void;
  onClose: () => void;
}

export function WorkoutPickerSheet({
  visible,
  selectedVideos,
  onToggle,
  onClose,
}: WorkoutPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const videos = useVideoPagesInfiniteQuery({ query, premium: true }, { skip: !visible });

  return (
    <BottomSheet
      visible={visible}
      title={t('billing.admin.chooseWorkouts')}
      onClose={onClose}
      scroll={false}
      footer={
        <Button
          label={t('billing.admin.finishChoosing', { count: selectedVideos.length })}
          onPress={onClose}
        />
      }
    >
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('billing.admin.searchWorkouts')}
      />
      <View style={[styles.list, { height: height / 2 }]}>
        <PagedList
          query={videos}
          renderItem={(video) => {
            const isSelected = selectedVideos.some(({ id }) => id === video.id);
            const Indicator = isSelected ? CircleCheck : Circle;
            return (
              <Touchable role="checkbox" aria-checked={isSelected} onPress={() => onToggle(video)}>
                <WorkoutRow
                  video={video}
                  trailing={<Indicator size={24} color={isSelected ? colors.primary : colors.secondary} />}
                />
              </Touchable>
            );
          }}
          empty={<EmptyState icon={SearchX} title={t('billing.admin.noMatches')} />}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1, marginHorizontal: -spacing.screen } });
