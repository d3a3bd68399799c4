import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { mapColors } from '@/constants/theme';
import type { EventSceneProps } from '@/models/eventScene';

interface MapFrameProps extends Pick<ViewProps, 'children' | 'onLayout' | 'testID'> {
  scene: EventSceneProps;
}

/** The root of a 2D map. Without scene.onTapEvents it is one image to a screen reader. */
export function MapFrame({ scene, ...viewProps }: MapFrameProps): ReactNode {
  const { t } = useTranslation('globe');
  if (scene.onTapEvents) return <View {...viewProps} style={styles.map} />;
  const title = scene.events.map((event) => event.title).join(', ');
  return (
    <View
      {...viewProps}
      accessible
      role="img"
      aria-label={t('map.picture', { title })}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.ocean },
});
