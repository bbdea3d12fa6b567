import Footprints from 'lucide-react-native/icons/footprints';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { spacing } from '@/constants/layout';
import { useNow } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { useSave } from '@/hooks/useSave';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/ServicesContext';
import type { ActiveWalk } from '@/utils/walks/activeWalk';

import { GuidanceCard } from './components/GuidanceCard';
import { LiveControls } from './components/LiveControls';
import { LiveMap } from './components/LiveMap';
import { LiveNotice } from './components/LiveNotice';
import { LiveStatistics } from './components/LiveStatistics';
import { MapPanel } from './components/MapPanel';
import { useActiveWalk, useWalkRecorder } from './hooks/useActiveWalk';

export function LiveWalkScreen({ navigation }: ScreenProps<'LiveWalk'>): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { haptics } = useServices();
  const { heightCm } = useProfile();
  const recorder = useWalkRecorder();
  const save = useSave();
  const nowMs = useNow(1000).getTime();
  // Keeps the last state on screen while the screen closes.
  const [endedWalk, setEndedWalk] = useState<ActiveWalk | null>(null);
  const walk = useActiveWalk() ?? endedWalk;

  if (!walk) {
    return (
      <Screen header={<ScreenHeader leading="close" />}>
        <EmptyState
          icon={Footprints}
          title={t('walks.live.emptyTitle')}
          message={t('walks.live.emptyMessage')}
        />
      </Screen>
    );
  }

  const finishWalk = async (): Promise<void> => {
    setEndedWalk(walk);
    if (!(await save(recorder.finish(heightCm)))) return;
    haptics.play('success');
    navigation.replace('WalkSummary', { walkId: walk.session.id, isJustFinished: true });
  };

  const discardWalk = async (): Promise<void> => {
    setEndedWalk(walk);
    if (await save(recorder.discard())) navigation.goBack();
  };

  return (
    <View testID="live-walk" style={styles.fill}>
      <View style={styles.fill}>
        <LiveMap walk={walk} />
        <View style={[styles.overlay, { paddingTop: top + spacing.sm }]}>
          <GuidanceCard walk={walk} onMinimise={() => navigation.goBack()} />
          {/* With large text a notice can be taller than the map. */}
          <ScrollView alwaysBounceVertical={false} style={styles.notice}>
            <LiveNotice walk={walk} nowMs={nowMs} />
          </ScrollView>
        </View>
      </View>
      <MapPanel>
        <LiveStatistics walk={walk} nowMs={nowMs} />
        <LiveControls walk={walk} onFinish={finishWalk} onDiscard={discardWalk} />
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { flexGrow: 0 },
  overlay: { flexShrink: 1, gap: spacing.sm, paddingHorizontal: spacing.screen, pointerEvents: 'box-none' },
});
