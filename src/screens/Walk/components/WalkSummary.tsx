import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { WalkRecord } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { trimPrivateEnds } from '@/utils/geo/trackSegments';

import { ElevationCard } from './ElevationCard';
import { ShareCard } from './ShareCard';
import { TrackMapCard } from './TrackMapCard';
import { WalkActions } from './WalkActions';
import { SHARE_IMAGE_SIZE, useShareImage } from '../hooks/useShareImage';

const MAX_CARD_WIDTH = 440;

export function WalkSummary({ walk, header }: { walk: WalkRecord; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { width, scale } = useWindowDimensions();
  const captureRef = useRef<View>(null);
  const { isRendering, shareImage } = useShareImage(walk.id, captureRef);
  const publicSegments = useMemo(() => trimPrivateEnds(walk.track), [walk.track]);
  const cardWidth = Math.min(width - 2 * spacing.screen, MAX_CARD_WIDTH);

  return (
    <View style={styles.container}>
      {/* The copy that is captured: square-cornered, one device pixel per image pixel, hidden by the screen. */}
      <View ref={captureRef} collapsable={false} aria-hidden style={styles.capturedCard}>
        <ShareCard walk={walk} publicSegments={publicSegments} width={SHARE_IMAGE_SIZE.width / scale} />
      </View>
      <Screen
        header={header}
        testID="walk-summary"
        footer={
          <Button label={t('walks.summary.share')} icon={Share} loading={isRendering} onPress={shareImage} />
        }
      >
        <View style={styles.visibleCard}>
          <ShareCard walk={walk} publicSegments={publicSegments} width={cardWidth} />
        </View>
        <View style={styles.privacy}>
          <View>
            <ShieldCheck size={16} color={colors.success} />
          </View>
          <AppText variant="caption" style={styles.privacyText}>
            {t(publicSegments.length > 0 ? 'walks.summary.privacy' : 'walks.summary.privacyAll')}
          </AppText>
        </View>
        <ElevationCard track={walk.track} />
        <TrackMapCard track={walk.track} />
        <WalkActions walk={walk} />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  capturedCard: { position: 'absolute' },
  visibleCard: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.featured },
  privacy: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  privacyText: { flexShrink: 1 },
});
