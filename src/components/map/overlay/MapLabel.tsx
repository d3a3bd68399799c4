import { type ComponentType, memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { mapColors } from '@/constants/theme';
import { hasTownDot, type PlacedLabel } from '@/models/map/LabelPlacer';
import { LABEL_HEIGHT, LABEL_STYLES } from '@/models/map/labelStyles';

import type { AnchorProps } from './mapRenderer';

const DOT_SIZE = 3.5;
/** Added on both sides of the text, so that an underestimated width never truncates it. */
const WIDTH_TOLERANCE = 10;

interface MapLabelProps {
  label: PlacedLabel;
  Anchor: ComponentType<AnchorProps>;
}

export const MapLabel = memo(function MapLabel({ label, Anchor }: MapLabelProps): ReactNode {
  const { offset, kind } = label;
  const textWidth = label.width + 2 * WIDTH_TOLERANCE;
  // The text is aligned to the end nearest the anchor, so the tolerance moves to the other end.
  const textCenterX = offset.x + Math.sign(offset.x) * WIDTH_TOLERANCE;
  const width = 2 * Math.abs(textCenterX) + textWidth;
  const height = 2 * Math.abs(offset.y) + LABEL_HEIGHT;
  const textLayout = {
    left: (width - textWidth) / 2 + textCenterX,
    top: (height - LABEL_HEIGHT) / 2 + offset.y,
    width: textWidth,
    textAlign: getTextAlign(offset.x),
  };
  return (
    <Anchor worldPoint={label.worldPoint} width={width} height={height}>
      <View
        aria-hidden
        style={[styles.label, { width, height }, kind === 'city' && styles.subdued]}
      >
        {hasTownDot(kind) && <View style={styles.dot} />}
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, LABEL_STYLES[kind], textLayout]}
        >
          {label.text}
        </Text>
      </View>
    </Anchor>
  );
});

function getTextAlign(offsetX: number): 'left' | 'right' | 'center' {
  if (offsetX === 0) return 'center';
  return offsetX > 0 ? 'left' : 'right';
}

const styles = StyleSheet.create({
  label: { alignItems: 'center', justifyContent: 'center' },
  subdued: { opacity: 0.8 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: mapColors.countryLabel,
  },
  text: {
    position: 'absolute',
    lineHeight: LABEL_HEIGHT,
    textShadowColor: mapColors.ocean,
    textShadowOffset: { width: 0, height: 0.5 },
    textShadowRadius: 2.5,
  },
});
