import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { LocalList } from '@/components/LocalList';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { ScreenProps } from '@/navigation/types';
import { formatFileSize } from '@/utils/videos/videoText';

import { SavedVideoRow } from './components/SavedVideoRow';
import { useIsVideoLocked } from './hooks/useIsVideoLocked';
import { useOpenLibrary } from './hooks/useOpenLibrary';
import { savedVideos } from './VideoDownloads';

export function SavedVideosScreen({ navigation }: ScreenProps<'SavedVideos'>): ReactNode {
  const { t } = useTranslation();
  const [videos] = useStoredValue(savedVideos);
  const openLibrary = useOpenLibrary();
  const isLocked = useIsVideoLocked();
  const sizes = videos.flatMap(({ sizeBytes }) => sizeBytes ?? []);
  const totalSize = formatFileSize(sizes.reduce((sum, sizeBytes) => sum + sizeBytes, 0));

  const header = sizes.length > 0 && (
    <>
      <AppText variant="small">{t('library.saved.total', { count: sizes.length, size: totalSize })}</AppText>
      {videos.some(isLocked) && (
        <Notice
          icon={Lock}
          message={t('library.saved.lockedNotice')}
          actionLabel={t('library.saved.seePremium')}
          onAction={() => navigation.navigate('Paywall')}
        />
      )}
    </>
  );
  const empty = (
    <EmptyState
      icon={Download}
      title={t('library.saved.emptyTitle')}
      message={t('library.saved.emptyMessage')}
      actionLabel={t('library.browse')}
      onAction={openLibrary}
    />
  );

  return (
    <Screen scroll={false} padded={false} header={<ScreenHeader title={t('library.saved.screenTitle')} />}>
      <LocalList
        items={videos}
        renderItem={(video) => <SavedVideoRow key={video.id} video={video} isLocked={isLocked(video)} />}
        header={header}
        empty={empty}
      />
    </Screen>
  );
}
