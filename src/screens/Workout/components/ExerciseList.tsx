import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VideoSegment } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { formatTimer } from '@/utils/dates';
import { formatMinutes } from '@/utils/videos/videoText';
import { summarizePhases } from '@/utils/workoutSegments';

export function ExerciseList({ segments }: { segments: VideoSegment[] }): ReactNode {
  const { t } = useTranslation();
  return summarizePhases(segments).map(({ phase, durationSec, moves }) => (
    <View key={phase} style={styles.phase}>
      <View style={styles.header}>
        <AppText variant="section" role="heading">
          {t(`player.phases.${phase}`)}
        </AppText>
        <AppText variant="small">
          {t('player.phaseSummary', { count: moves.length, minutes: formatMinutes(durationSec) })}
        </AppText>
      </View>
      {moves.map(({ segment, roundCount }) => (
        <ListRow
          key={segment.name}
          imageShape="wide"
          icon={Dumbbell}
          image={segment.thumbUrl}
          title={segment.name}
          subtitle={t(segment.side ? 'player.sidedRounds' : 'player.rounds', {
            count: roundCount,
            time: formatTimer(segment.durationSec),
          })}
        />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  phase: { paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.cardBorder },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
