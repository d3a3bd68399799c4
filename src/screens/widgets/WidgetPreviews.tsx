import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { findConfiguredFront } from '@/models/widgets/widgetSnapshot';
import { FeedWidget } from '@/widgets/FeedWidget';
import { MapPlaceholder, MapWidget } from '@/widgets/MapWidget';
import { TickerWidget } from '@/widgets/TickerWidget';
import type { WidgetContext } from '@/widgets/widgetContent';
import { WidgetPreview } from '@/widgets/WidgetPreview';

import { LockScreenPreview } from './LockScreenPreview';

const MAX_WIDTH = 364;
const TWO_ROW_HEIGHT = 166;
const ONE_ROW_HEIGHT = 72;
const GAP = 14;
/** From the edge of the screen to a preview. */
const MARGIN = 28;

interface PreviewProps {
  context: WidgetContext;
}

function usePreviewWidth(): number {
  return Math.min(MAX_WIDTH, Math.floor(useWindowDimensions().width) - 2 * MARGIN);
}

/** Shows the configured maps in pairs. With an odd count, the first takes a whole row. */
export function MapPreviews({ context }: PreviewProps): ReactNode {
  const width = usePreviewWidth();
  const { snapshot } = context;
  const fronts = snapshot.configs.flatMap(({ id }) => findConfiguredFront(snapshot, id) ?? []);
  const wideSize = { width, height: TWO_ROW_HEIGHT };
  const smallSize = { width: Math.floor((width - GAP) / 2), height: TWO_ROW_HEIGHT };

  if (fronts.length === 0) {
    return (
      <WidgetPreview size={wideSize}>
        <MapPlaceholder link={snapshot.links.settings} />
      </WidgetPreview>
    );
  }
  return (
    <View style={[styles.grid, { width }]}>
      {fronts.map((front, index) => {
        const size = index === 0 && fronts.length % 2 === 1 ? wideSize : smallSize;
        return (
          <WidgetPreview key={front.id} size={size}>
            <MapWidget context={context} front={front} size={size} />
          </WidgetPreview>
        );
      })}
    </View>
  );
}

export function FeedPreview({ context }: PreviewProps): ReactNode {
  const width = usePreviewWidth();
  return (
    <WidgetPreview size={{ width, height: TWO_ROW_HEIGHT }}>
      <FeedWidget context={context} height={TWO_ROW_HEIGHT} />
    </WidgetPreview>
  );
}

export function TickerPreview({ context }: PreviewProps): ReactNode {
  const width = usePreviewWidth();
  if (Platform.OS !== 'android') return <LockScreenPreview context={context} />;
  return (
    <WidgetPreview size={{ width, height: ONE_ROW_HEIGHT }}>
      <TickerWidget context={context} />
    </WidgetPreview>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: GAP },
});
