import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { interpolate } from 'react-native-reanimated';

import { BUNDLED_RELIEF_ZOOM } from '@/constants/basemap';
import { RELIEF_ASSETS } from '@/constants/basemapData/relief.generated';
import { getWorldSize } from '@/models/map/mercator';
import { getTileBox, getTileKey, listTiles } from '@/models/map/tileGrid';
import { getWorldBox, projectToScreen, type Viewport } from '@/models/map/viewport';

/** A wider view would decode too many images, and a closer one would show their pixels. */
const OPACITY_RAMP = { zooms: [2.3, 3, 5, 8.5], opacities: [0, 0.6, 0.55, 0.25] };

/** The shaded terrain, in the land colour. The sea is painted over it. */
export function Relief({ viewport }: { viewport: Viewport }): ReactNode {
  const opacity = interpolate(viewport.zoom, OPACITY_RAMP.zooms, OPACITY_RAMP.opacities, 'clamp');
  if (opacity === 0) return null;
  const size = getWorldSize(viewport.zoom - BUNDLED_RELIEF_ZOOM);
  return listTiles(BUNDLED_RELIEF_ZOOM, getWorldBox(viewport)).map((tile) => {
    const source = RELIEF_ASSETS[getTileKey(tile)];
    if (source === undefined) return null;
    const { minX, minY } = getTileBox(tile);
    const { x: left, y: top } = projectToScreen({ x: minX, y: minY }, viewport);
    return (
      <Image
        key={getTileKey(tile)}
        source={source}
        fadeDuration={0}
        style={{ position: 'absolute', left, top, width: size, height: size, opacity }}
      />
    );
  });
}
