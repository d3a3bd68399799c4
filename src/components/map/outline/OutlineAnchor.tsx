import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { projectToScreen } from '@/models/map/viewport';

import type { AnchorProps } from '../overlay/mapRenderer';
import { useMapViewports } from './useMapCamera';

/** Labels converge as the camera zooms out from the zoom of their layout, so they fade out. */
const OPACITY_RAMP = { zoomDifferences: [-1.2, -0.3], opacities: [0, 1] };

/** Keeps a view of constant size over one point of the outline map. */
export function OutlineAnchor(props: AnchorProps): ReactNode {
  const { width, height, isTappable = false } = props;
  const { x, y } = props.worldPoint;
  const { viewport, liveViewport } = useMapViewports();
  const layoutZoom = viewport.zoom;
  const animatedStyle = useAnimatedStyle(() => {
    const center = projectToScreen({ x, y }, liveViewport.get());
    const zoomDifference = isTappable ? 0 : liveViewport.get().zoom - layoutZoom;
    const { zoomDifferences, opacities } = OPACITY_RAMP;
    return {
      opacity: interpolate(zoomDifference, zoomDifferences, opacities, 'clamp'),
      transform: [{ translateX: center.x - width / 2 }, { translateY: center.y - height / 2 }],
    };
  });
  return (
    <Animated.View
      style={[styles.anchor, !isTappable && styles.inert, { width, height }, animatedStyle]}
    >
      {props.children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, left: 0 },
  inert: { pointerEvents: 'none' },
});
