import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { projectToScreen, type Viewport } from '@/models/map/viewport';

import { useMapViewports } from './useMapCamera';

interface WorldLayerProps {
  /** The viewport for which children are drawn. */
  viewport: Viewport;
  children: ReactNode;
}

/** Moves and scales a drawing so that it follows the camera. */
export function WorldLayer({ viewport, children }: WorldLayerProps): ReactNode {
  const { liveViewport } = useMapViewports();
  const { x, y, zoom, width, height } = viewport;
  const animatedStyle = useAnimatedStyle(() => {
    const center = projectToScreen({ x, y }, liveViewport.get());
    const scale = 2 ** (liveViewport.get().zoom - zoom);
    return {
      transform: [
        { translateX: center.x - width / 2 },
        { translateY: center.y - height / 2 },
        { scale },
      ],
    };
  });
  return (
    <Animated.View style={[styles.layer, { width, height }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
