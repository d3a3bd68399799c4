import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import {
  FlexWidget,
  type FlexWidgetProps,
  type FlexWidgetStyle,
  ListWidget,
  OverlapWidget,
  SvgWidget,
  type SvgWidgetProps,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';
import { SvgXml } from 'react-native-svg';

import type { Size } from '@/models/map/viewport';

/** Draws a widget tree with React Native views. The library's own preview runs only on Android. */
export function WidgetPreview({ size, children }: { size: Size; children: ReactNode }): ReactNode {
  return <View style={size}>{convertChildren(children)}</View>;
}

function convertChildren(children: ReactNode): ReactNode {
  return Children.map(children, (child) => isValidElement(child) && convertElement(child));
}

function convertElement({ type, props }: ReactElement): ReactNode {
  switch (type) {
    case FlexWidget:
      return <FlexPreview {...(props as FlexWidgetProps)} />;
    case OverlapWidget:
      return <OverlapPreview {...(props as FlexWidgetProps)} />;
    case ListWidget:
      return <ListPreview {...(props as FlexWidgetProps)} />;
    case TextWidget:
      return <TextPreview {...(props as TextWidgetProps)} />;
    case SvgWidget:
      return <SvgPreview {...(props as SvgWidgetProps)} />;
    default: {
      const renderComponent = type as (componentProps: unknown) => ReactNode;
      return convertChildren(renderComponent(props));
    }
  }
}

function convertStyle({ width, height, flexGap, ...style }: FlexWidgetStyle = {}): ViewStyle {
  return { ...style, width: convertLength(width), height: convertLength(height), gap: flexGap };
}

function convertLength(length: FlexWidgetStyle['width']): ViewStyle['width'] {
  if (length === 'match_parent') return '100%';
  return length === 'wrap_content' ? undefined : length;
}

function FlexPreview({ style, accessibilityLabel, children }: FlexWidgetProps): ReactNode {
  const isLabelled = accessibilityLabel !== undefined;
  return (
    <View
      accessible={isLabelled}
      role={isLabelled ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={convertStyle(style)}
    >
      {convertChildren(children)}
    </View>
  );
}

function OverlapPreview({ style, children }: FlexWidgetProps): ReactNode {
  return (
    <View style={convertStyle(style)}>
      {Children.map(children, (child) => (
        <View style={StyleSheet.absoluteFill}>{convertChildren(child)}</View>
      ))}
    </View>
  );
}

function ListPreview({ children }: FlexWidgetProps): ReactNode {
  return <View style={styles.list}>{convertChildren(children)}</View>;
}

function TextPreview({ text, maxLines, style = {} }: TextWidgetProps): ReactNode {
  const { fontFamily, fontSize, color, textAlign } = style;
  return (
    <Text
      numberOfLines={maxLines}
      allowFontScaling={false}
      style={{ fontFamily, fontSize, color, textAlign }}
    >
      {text}
    </Text>
  );
}

function SvgPreview({ svg, style }: SvgWidgetProps): ReactNode {
  return (
    <View style={convertStyle(style)}>
      <SvgXml xml={String(svg)} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  // A row that does not fit wraps into a second column, which is clipped.
  list: { flex: 1, flexWrap: 'wrap', overflow: 'hidden' },
});
