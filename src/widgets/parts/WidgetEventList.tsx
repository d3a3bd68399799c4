import type { ReactNode } from 'react';
import { FlexWidget, ListWidget } from 'react-native-android-widget';

import type { ReportedEvent } from '@/models/api';

import { buildRowContent } from '../widgetContent';
import { WidgetRow } from './WidgetRow';

/** The library writes two bitmaps to disk for each row. */
const MAX_ROW_COUNT = 12;

interface WidgetEventListProps {
  events: ReportedEvent[];
  nowMs: number;
  titleLineCount?: number;
}

/**
 * Fills the free height with rows that scroll. Outside a ListWidget, two click areas that are
 * registered in the same millisecond cancel each other:
 * https://github.com/sAleksovski/react-native-android-widget/issues/154
 */
export function WidgetEventList({
  events,
  nowMs,
  titleLineCount = 1,
}: WidgetEventListProps): ReactNode {
  const rows = events.slice(0, MAX_ROW_COUNT).map((event) => buildRowContent(event, nowMs));
  return (
    <FlexWidget style={{ flex: 1, width: 'match_parent', height: 0, marginTop: 6 }}>
      <ListWidget>
        {rows.map((row) => (
          <WidgetRow
            key={row.link}
            row={row}
            titleLineCount={titleLineCount}
            clickAction="OPEN_URI"
            clickActionData={{ uri: row.link }}
            accessibilityLabel={row.accessibilityLabel}
          />
        ))}
      </ListWidget>
    </FlexWidget>
  );
}
