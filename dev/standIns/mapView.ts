import { createElement } from 'react';

import { SvgMap } from '@/components/map/SvgMap';
import type { MapView } from '@/services/MapView';

import type { DevContext } from '../DevContext';
import { DrawnTown } from './DrawnTown';

export function createMapViewStandIn(_context: DevContext): MapView {
  return function DrawnMap(props) {
    return createElement(SvgMap, { ...props, Background: DrawnTown });
  };
}
