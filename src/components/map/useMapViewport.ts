import { useMemo, useState } from 'react';

import { fitViewport, type Size, unprojectPoint, type Viewport } from '@/utils/geo/projection';
import type { Coordinate } from '@/utils/geo/types';
import { clamp } from '@/utils/numbers';

import { FOCUS_PADDING } from './mapStyles';

const DEFAULT_CAMERA = { center: { lat: 51.48, lng: 0 }, metresPerPixel: 1.6 };
const MIN_METRES_PER_PIXEL = 0.25;
const MAX_METRES_PER_PIXEL = 200;

interface Camera {
  center: Coordinate;
  metresPerPixel: number;
}

/** Where she moved the map to, and the `focus` that this replaced. */
interface ManualCamera extends Camera {
  focus: readonly Coordinate[];
}

interface MapViewport {
  viewport: Viewport;
  panBy(deltaX: number, deltaY: number): void;
  zoomBy(factor: number): void;
}

export function useMapViewport(focus: readonly Coordinate[], size: Size): MapViewport {
  const [manualCamera, setManualCamera] = useState<ManualCamera | null>(null);
  const fitted = useMemo(
    () => (focus.length > 1 ? fitViewport(focus, size, FOCUS_PADDING) : null),
    [focus, size],
  );

  function resolveViewport(manual: ManualCamera | null): Viewport {
    const { center, metresPerPixel } = manual ?? DEFAULT_CAMERA;
    if (manual?.focus === focus) return { ...size, center, metresPerPixel };
    return fitted ?? { ...size, center: focus[0] ?? center, metresPerPixel };
  }

  function moveCamera(getChanges: (viewport: Viewport) => Partial<Camera>): void {
    setManualCamera((previous) => {
      const viewport = resolveViewport(previous);
      return { ...viewport, ...getChanges(viewport), focus };
    });
  }

  return {
    viewport: resolveViewport(manualCamera),
    panBy: (deltaX, deltaY) =>
      moveCamera((viewport) => ({
        center: unprojectPoint(viewport, { x: size.width / 2 - deltaX, y: size.height / 2 - deltaY }),
      })),
    zoomBy: (factor) =>
      moveCamera(({ metresPerPixel }) => ({
        metresPerPixel: clamp(metresPerPixel / factor, MIN_METRES_PER_PIXEL, MAX_METRES_PER_PIXEL),
      })),
  };
}
