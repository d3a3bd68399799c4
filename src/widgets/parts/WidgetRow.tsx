import type { ReactNode } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetStyle,
  SvgWidget,
} from 'react-native-android-widget';

import { buildBadgeSvg } from '@/models/widgets/widgetSvg';

import type { RowContent } from '../widgetContent';
import { WIDGET_PADDING } from './WidgetCard';
import { WidgetText } from './WidgetText';

interface WidgetRowProps extends ClickActionProps {
  row: RowContent;
  titleLineCount: number;
  /** A further line of text. */
  children?: ReactNode;
}

export function WidgetRow({
  row,
  titleLineCount,
  children,
  ...clickProps
}: WidgetRowProps): ReactNode {
  return (
    <FlexWidget {...clickProps} style={styles.row}>
      <SvgWidget svg={buildBadgeSvg(row.kind, row.severity)} style={styles.badge} />
      <FlexWidget style={styles.texts}>
        <WidgetText variant="title" text={row.title} maxLines={titleLineCount} />
        <WidgetText variant="detail" text={row.detail} />
        {children}
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  row: {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: WIDGET_PADDING,
  },
  // The margins make a row at least as high as a touch target.
  badge: { width: 30, height: 30, marginVertical: 7, marginRight: 10 },
  texts: { flex: 1, width: 0, paddingVertical: 5 },
} satisfies Record<string, FlexWidgetStyle>;
