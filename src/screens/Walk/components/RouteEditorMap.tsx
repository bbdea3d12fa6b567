import { type Dispatch, type ReactNode, useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import type { MapLine, MapMarker } from '@/services/MapView';
import { useServices } from '@/services/ServicesContext';
import type { Coordinate } from '@/utils/geo/types';
import {
  getRoutePath,
  MAX_ROUTE_POINT_COUNT,
  type RouteEditorAction,
  type RouteEditorState,
} from '@/utils/walks/routeEditor';

import { RecentreButton } from './RecentreButton';

interface RouteEditorMapProps {
  editor: RouteEditorState;
  dispatch: Dispatch<RouteEditorAction>;
}

function useHint({ points, isLoop, selectedIndex }: RouteEditorState): string {
  const { t } = useTranslation();
  if (selectedIndex !== null) return t('walks.builder.hintSelected', { number: selectedIndex + 1 });
  if (getRoutePath({ points, isLoop }).length === MAX_ROUTE_POINT_COUNT) {
    return t('walks.builder.hintFull', { count: MAX_ROUTE_POINT_COUNT });
  }
  return t(points.length === 0 ? 'walks.builder.hintEmpty' : 'walks.builder.hintAdd');
}

export function RouteEditorMap({ editor, dispatch }: RouteEditorMapProps): ReactNode {
  const { t } = useTranslation();
  const { MapView, locationTracker } = useServices();
  const { points, isLoop, selectedIndex } = editor;
  const hint = useHint(editor);
  const [focus, setFocus] = useState<readonly Coordinate[]>(points);

  const focusOnPosition = useCallback(
    () => void locationTracker.getPosition().then((position) => position && setFocus([position])),
    [locationTracker],
  );
  const hasFocus = focus.length > 0;
  useEffect(() => {
    if (!hasFocus) focusOnPosition();
  }, [hasFocus, focusOnPosition]);

  const lines = useMemo(
    (): MapLine[] =>
      points.length > 1 ? [{ id: 'route', path: getRoutePath({ points, isLoop }), kind: 'walked' }] : [],
    [points, isLoop],
  );
  const markers = points.map((coordinate, index): MapMarker => {
    const unselectedKind = index === 0 ? 'start' : 'waypoint';
    return {
      id: String(index),
      coordinate,
      kind: index === selectedIndex ? 'selected' : unselectedKind,
      label: t('walks.map.point', { number: index + 1 }),
      onPress: () => dispatch({ type: 'pointPressed', index }),
      onDragEnd: (destination) => dispatch({ type: 'pointMoved', index, coordinate: destination }),
    };
  });

  return (
    <View style={styles.container}>
      <MapView
        accessibilityLabel={t('walks.map.label')}
        focus={focus}
        lines={lines}
        markers={markers}
        onPress={(coordinate) => dispatch({ type: 'mapPressed', coordinate })}
      />
      <View aria-live="polite" style={styles.hint}>
        <AppText
          variant="caption"
          color="onPrimary"
          align="center"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {hint}
        </AppText>
      </View>
      <RecentreButton onPress={focusOnPosition} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hint: {
    alignSelf: 'center',
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.featured,
    backgroundColor: colors.inverse,
    pointerEvents: 'none',
  },
});
