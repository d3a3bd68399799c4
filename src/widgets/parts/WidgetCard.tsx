import type { ReactNode } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { colors } from '@/constants/theme';

export const WIDGET_PADDING = 14;

interface WidgetCardProps {
  link: string;
  accessibilityLabel: string;
  style?: FlexWidgetStyle;
  children: ReactNode;
}

/** The root of every widget. */
export function WidgetCard({
  link,
  accessibilityLabel,
  style,
  children,
}: WidgetCardProps): ReactNode {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={accessibilityLabel}
      style={{ ...cardStyle, ...style }}
    >
      {children}
    </FlexWidget>
  );
}

const cardStyle: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  overflow: 'hidden',
  borderRadius: 22,
  backgroundColor: colors.screen,
};
