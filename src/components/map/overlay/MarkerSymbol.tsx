import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { DIMMED_OPACITY } from '@/constants/basemapStyle';
import {
  GLYPH_GRID_SIZE,
  HARDWARE_GLYPHS,
  HOLLOW_STAGE_GLYPHS,
  STAGE_GLYPHS,
} from '@/constants/glyphs';
import { colors, fontFamilies, mapColors, markerColors, radii, sizes } from '@/constants/theme';
import { AREA_RING_SIZE, CLUSTER_SIZE, MARKER_SIZE } from '@/models/map/markerLayout';
import type { SceneMarker } from '@/models/map/sceneLayout';

export function getMarkerColor(marker: SceneMarker): string {
  return markerColors[marker.type === 'stage' ? marker.stage.type : 'hardware'];
}

/** The glyph or the cluster count of marker, over an area ring when its position is estimated. */
export function MarkerSymbol({ marker }: { marker: SceneMarker }): ReactNode {
  const color = getMarkerColor(marker);
  return (
    <View style={[styles.symbol, marker.isDimmed && styles.dimmed]}>
      {marker.isEstimated && marker.type === 'stage' && (
        <View
          style={[styles.areaRing, { borderColor: `${color}55`, backgroundColor: `${color}18` }]}
        />
      )}
      {!marker.isEstimated && marker.isPrimary && (
        <View style={[styles.glow, { boxShadow: `0 0 12px 7px ${color}60` }]} />
      )}
      {marker.isCluster ? (
        <View style={[styles.cluster, { borderColor: color }]}>
          <Text allowFontScaling={false} style={styles.count}>
            {marker.events.length}
          </Text>
        </View>
      ) : (
        <MarkerGlyph marker={marker} />
      )}
    </View>
  );
}

/** A dark copy below the glyph hides the borders and the flight path that pass under it. */
function MarkerGlyph({ marker }: { marker: SceneMarker }): ReactNode {
  const path = getGlyphPath(marker);
  const color = getMarkerColor(marker);
  return (
    <View>
      <Svg
        width={MARKER_SIZE}
        height={MARKER_SIZE}
        viewBox={`0 0 ${GLYPH_GRID_SIZE} ${GLYPH_GRID_SIZE}`}
      >
        <Path
          d={path}
          fill={colors.card}
          stroke={colors.card}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path
          testID={`map-${marker.type === 'stage' ? marker.stage.type : marker.hardware.type}`}
          d={path}
          fill={marker.isEstimated ? 'none' : color}
          fillRule="evenodd"
          stroke={marker.isEstimated ? color : 'none'}
          strokeWidth={marker.type === 'stage' ? 1.8 : 1.2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function getGlyphPath(marker: SceneMarker): string {
  if (marker.type === 'hardware') return HARDWARE_GLYPHS[marker.hardware.type];
  return (marker.isEstimated ? HOLLOW_STAGE_GLYPHS : STAGE_GLYPHS)[marker.stage.type];
}

const styles = StyleSheet.create({
  symbol: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dimmed: { opacity: DIMMED_OPACITY },
  areaRing: {
    position: 'absolute',
    width: AREA_RING_SIZE,
    height: AREA_RING_SIZE,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  glow: { position: 'absolute', width: 6, height: 6, borderRadius: radii.pill },
  cluster: {
    minWidth: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    backgroundColor: mapColors.ocean,
  },
  count: { fontFamily: fontFamilies.bold, fontSize: 12, color: colors.text },
});
