import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import type { ReactNode } from 'react';
import { FlexWidget, type FlexWidgetStyle, SvgWidget } from 'react-native-android-widget';

import { colors } from '@/constants/theme';
import { buildIconSvg } from '@/models/widgets/widgetSvg';

import { WIDGET_PADDING } from './WidgetCard';
import { WidgetText } from './WidgetText';

const ICON_SIZE = { width: 28, height: 28 };

/** Fills the free height of a widget that has no events to show. */
export function WidgetMessage({ icon, text }: { icon: IconDefinition; text: string }): ReactNode {
  return (
    <FlexWidget style={messageStyle}>
      <SvgWidget svg={buildIconSvg(icon, colors.iconInactive)} style={ICON_SIZE} />
      <WidgetText variant="title" text={text} maxLines={3} style={{ textAlign: 'center' }} />
    </FlexWidget>
  );
}

const messageStyle: FlexWidgetStyle = {
  flex: 1,
  width: 'match_parent',
  alignItems: 'center',
  justifyContent: 'center',
  flexGap: 10,
  paddingHorizontal: WIDGET_PADDING,
};
