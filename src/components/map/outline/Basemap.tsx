import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import {
  type BasemapLineStyle,
  LINE_WIDTH_RAMP,
  LINES_ABOVE_WATER,
  LINES_BELOW_WATER,
  URBAN_FILL,
} from '@/constants/basemapStyle';
import { mapColors } from '@/constants/theme';
import { buildOutlinePath } from '@/models/map/outlinePath';
import type { Viewport } from '@/models/map/viewport';

import { Relief } from './Relief';

/** Land, water and borders from the bundled tiles. The props are scalars, so memo compares them. */
export const Basemap = memo(function Basemap(viewport: Viewport): ReactNode {
  const { width, height, zoom } = viewport;
  const widthScale = interpolate(zoom, LINE_WIDTH_RAMP.zooms, LINE_WIDTH_RAMP.scales, 'clamp');
  // With the even-odd rule, the land is a hole in a rectangle of sea.
  const seaPath = `M-1 -1H${width + 1}V${height + 1}H-1Z${buildOutlinePath(viewport, 'land')}`;

  function renderLine(style: BasemapLineStyle): ReactNode {
    if (zoom < style.minZoom) return null;
    return (
      <Path
        key={style.layer}
        testID={`basemap-${style.layer}`}
        d={buildOutlinePath(viewport, style.layer)}
        fill="none"
        stroke={style.color}
        strokeWidth={style.width * widthScale}
        strokeDasharray={style.dashPattern?.map((length) => length * widthScale)}
        strokeLinejoin="round"
      />
    );
  }

  return (
    <View aria-hidden style={{ width, height }}>
      <View style={styles.land}>
        <Relief viewport={viewport} />
      </View>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path
          d={buildOutlinePath(viewport, 'urban')}
          fill={URBAN_FILL.color}
          fillOpacity={URBAN_FILL.opacity}
        />
        {LINES_BELOW_WATER.map(renderLine)}
        <Path d={seaPath} fill={mapColors.ocean} fillRule="evenodd" />
        <Path d={buildOutlinePath(viewport, 'lakes')} fill={mapColors.ocean} />
        {LINES_ABOVE_WATER.map(renderLine)}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // The margin keeps the land colour from showing through the antialiased edge of the sea.
  land: { flex: 1, margin: 0.5, overflow: 'hidden', backgroundColor: mapColors.land },
});
