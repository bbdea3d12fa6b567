import CloudOff from 'lucide-react-native/icons/cloud-off';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { PagedGrid } from '@/components/PagedGrid';
import { Screen } from '@/components/Screen';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useProfile } from '@/hooks/useProfile';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { PlanTabHeader } from '@/screens/Plan/components/PlanTabHeader';
import { countSheetFilters, type LibraryFilters, toListArguments } from '@/utils/videos/libraryFilters';

import { HistoryButton } from './components/HistoryButton';
import { LibraryControls } from './components/LibraryControls';
import { VideoCard } from './components/VideoCard';
import { useLibraryVideos } from './hooks/useLibraryVideos';
import { LibraryFilterSheet } from './modals/LibraryFilterSheet';

export function LibrarySection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [chosenFilters, setChosenFilters] = useState<LibraryFilters>({});
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const filters = { lowImpact: useProfile().lowImpact, ...chosenFilters };
  const query = useDebouncedValue(searchText.trim());
  const videos = useLibraryVideos(toListArguments(filters, query));
  const changeFilters = (change: LibraryFilters): void => setChosenFilters({ ...chosenFilters, ...change });
  const openSaved = (): void => navigation.navigate('SavedVideos');

  function showAll(): void {
    setSearchText('');
    setChosenFilters({});
  }

  const hasNoFavourites =
    filters.collection === 'favourites' && !query && countSheetFilters(chosenFilters) === 0;
  const emptyReason = hasNoFavourites ? 'favourites' : 'matches';
  const empty = (
    <EmptyState
      icon={hasNoFavourites ? Heart : SearchX}
      tone={hasNoFavourites ? 'protein' : undefined}
      title={t(`library.empty.${emptyReason}.title`)}
      message={t(`library.empty.${emptyReason}.message`)}
      actionLabel={t('library.empty.showAll')}
      onAction={showAll}
    />
  );
  const actions = (
    <>
      <HistoryButton />
      <Button
        size="small"
        variant="tonal"
        icon={Download}
        label={t('library.saved.title')}
        onPress={openSaved}
      />
    </>
  );
  const header = (
    <>
      <LibraryControls
        searchText={searchText}
        onChangeSearchText={setSearchText}
        filters={filters}
        onChangeFilters={changeFilters}
        onOpenFilters={() => setIsFilterSheetOpen(true)}
      />
      {!isOnline && (
        <Notice
          variant="warning"
          icon={CloudOff}
          message={t('library.offline')}
          actionLabel={t('library.openSaved')}
          onAction={openSaved}
        />
      )}
    </>
  );

  return (
    <Screen scroll={false} padded={false} header={<PlanTabHeader section="library" action={actions} />}>
      <PagedGrid
        query={videos}
        renderItem={(video) => <VideoCard video={video} />}
        header={header}
        empty={empty}
      />
      <LibraryFilterSheet
        visible={isFilterSheetOpen}
        filters={filters}
        onChange={changeFilters}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </Screen>
  );
}
