import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '@/constants/theme';
import { getStageLabel } from '@/models/eventLabels';
import type { EventSceneProps } from '@/models/eventScene';
import type { SceneMarker } from '@/models/map/sceneLayout';

import { Touchable } from '../../ui/Touchable';
import type { AnchorProps } from './mapRenderer';
import { MarkerSymbol } from './MarkerSymbol';

interface EventMarkerProps extends Pick<EventSceneProps, 'onTapEvents'> {
  marker: SceneMarker;
  Anchor: ComponentType<AnchorProps>;
}

export function EventMarker({ marker, Anchor, onTapEvents }: EventMarkerProps): ReactNode {
  const label = useMarkerLabel(marker);
  const symbol = <MarkerSymbol marker={marker} />;
  return (
    <Anchor
      worldPoint={marker.worldPoint}
      width={sizes.touchTarget}
      height={sizes.touchTarget}
      isTappable={onTapEvents !== undefined}
    >
      {onTapEvents ? (
        <Touchable label={label} onPress={() => onTapEvents(marker.events.map(({ id }) => id))}>
          {symbol}
        </Touchable>
      ) : (
        symbol
      )}
    </Anchor>
  );
}

function useMarkerLabel(marker: SceneMarker): string {
  const { t } = useTranslation('globe');
  const { event, events } = marker;
  if (events.length > 1) return t('clusterTitle', { count: events.length });
  const name = marker.type === 'stage' ? getStageLabel(event, marker.stage) : marker.hardware.label;
  return t(marker.isEstimated ? 'map.estimatedMarker' : 'map.marker', { name, title: event.title });
}
