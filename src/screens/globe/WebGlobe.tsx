import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { colors, getTintedFill, mapColors, radii } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { EventScene } from '@/models/eventScene';

import { type GlobeStatus, useGlobeBridge } from './useGlobeBridge';

interface WebGlobeProps {
  scene: EventScene;
  isLoading: boolean;
  onTapEvents: (eventIds: string[]) => void;
  onStatusChange: (status: GlobeStatus) => void;
}

export function WebGlobe({ isLoading, ...bridgeOptions }: WebGlobeProps): ReactNode {
  const { GlobeView } = useServices().views;
  const viewProps = useGlobeBridge(bridgeOptions);
  return (
    <>
      <GlobeView {...viewProps} />
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Skeleton style={styles.sphere} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.screen },
  sphere: {
    width: '76%',
    aspectRatio: 1,
    marginBottom: 40,
    borderWidth: 2,
    borderColor: getTintedFill(mapColors.atmosphere),
    borderRadius: radii.pill,
    backgroundColor: mapColors.ocean,
    boxShadow: `0 0 48px ${getTintedFill(mapColors.atmosphere)}`,
  },
});
