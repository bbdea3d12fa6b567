import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Celebration } from '@/components/Celebration';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/SkeletonList';
import { spacing } from '@/constants/layout';
import type { ScreenProps } from '@/navigation/types';

import { WalkPointsBadge } from './components/WalkPointsBadge';
import { WalkSummary } from './components/WalkSummary';
import { useWalk } from './hooks/useWalkRecords';

export function WalkSummaryScreen({ route }: ScreenProps<'WalkSummary'>): ReactNode {
  const { t } = useTranslation();
  const { walkId, isJustFinished } = route.params;
  const walk = useWalk(walkId);
  const header = (
    <ScreenHeader
      title={t(isJustFinished ? 'walks.summary.finishedTitle' : 'walks.summary.title')}
      leading={isJustFinished ? 'close' : 'back'}
      action={
        walk && (
          <View style={styles.badge}>
            <WalkPointsBadge walk={walk} />
          </View>
        )
      }
    />
  );

  if (walk) {
    return (
      <>
        <WalkSummary walk={walk} header={header} />
        {isJustFinished && <Celebration />}
      </>
    );
  }
  return (
    <Screen header={header}>
      {walk === undefined ? (
        <SkeletonList count={2} itemHeight={260} />
      ) : (
        <EmptyState
          icon={Footprints}
          title={t('walks.summary.missingTitle')}
          message={t('walks.summary.missingMessage')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, marginRight: spacing.sm },
});
