import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminVideo, VideoStatus } from '@/api/generated';
import { flattenPages } from '@/api/paging';
import { useAdminVideoPagesInfiniteQuery } from '@/api/videos';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { ScreenProps } from '@/navigation/types';
import { describeVideo } from '@/utils/videos/videoText';

import { StatusBadge } from './components/StatusBadge';
import { UploadCard } from './components/UploadCard';
import { useProcessingPoll } from './hooks/useProcessingPoll';
import { useVideoUpload } from './hooks/useVideoUpload';

const TABS = ['all', 'published', 'hidden'] as const;
type Tab = (typeof TABS)[number];

const STATUSES_BY_TAB: Record<Tab, VideoStatus[] | undefined> = {
  all: undefined,
  published: ['published'],
  hidden: ['processing', 'failed', 'draft', 'unpublished'],
};

export function AdminVideosScreen({ navigation }: ScreenProps<'AdminVideos'>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [tab, setTab] = useState<Tab>('all');
  const query = useDebouncedValue(searchText.trim());
  const videos = useAdminVideoPagesInfiniteQuery({ query, statuses: STATUSES_BY_TAB[tab] });
  const { uploader, upload, isUploading, pickAndUpload } = useVideoUpload();
  useProcessingPoll(
    flattenPages(videos.currentData).some(({ status }) => status === 'processing'),
    videos.refetch,
  );

  function startUpload(): void {
    // The new video must appear in the list that she is looking at.
    setSearchText('');
    if (tab === 'published') setTab('all');
    pickAndUpload();
  }

  function renderVideo(video: AdminVideo): ReactElement {
    const isPlayable = video.streamUrl !== null;
    return (
      <ListCard>
        <ListRow
          image={video.thumbUrl}
          imageShape="wide"
          icon={Clapperboard}
          eyebrow={isPlayable ? t(`plan.categories.${video.category}`) : undefined}
          title={video.title}
          subtitle={
            isPlayable
              ? describeVideo(video)
              : t(`adminVideos.${video.failure ? 'failed' : 'processing'}.title`)
          }
          trailing={video.status !== 'published' && <StatusBadge status={video.status} />}
          chevron={video.status === 'published'}
          onPress={() => navigation.navigate('AdminVideoEditor', { videoId: video.id })}
        />
      </ListCard>
    );
  }

  const header = (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('adminVideos.search')} />
      <SegmentedControl
        label={t('adminVideos.tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`adminVideos.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  const empty = (
    <EmptyState
      icon={Clapperboard}
      title={t('adminVideos.empty.title')}
      message={t(query ? 'adminVideos.empty.searchMessage' : 'adminVideos.empty.message')}
    />
  );
  const uploadButton = (
    <IconButton
      icon={Plus}
      variant="tonal"
      label={t('adminVideos.upload.action')}
      disabled={isUploading}
      onPress={startUpload}
    />
  );

  return (
    <Screen
      scroll={false}
      padded={false}
      header={<ScreenHeader title={t('adminVideos.title')} action={uploadButton} />}
      footer={
        upload && (
          <UploadCard
            upload={upload}
            onRetry={() => void uploader.start(upload)}
            onCancel={() => uploader.cancel()}
          />
        )
      }
    >
      <PagedList query={videos} renderItem={renderVideo} header={header} empty={empty} skeletonHeight={88} />
    </Screen>
  );
}
