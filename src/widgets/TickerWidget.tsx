import type { ReactNode } from 'react';

import { WIDGET_PADDING, WidgetCard } from './parts/WidgetCard';
import { WidgetRow } from './parts/WidgetRow';
import { WidgetText } from './parts/WidgetText';
import {
  buildTickerContent,
  formatDrawTime,
  joinLabels,
  summarizeCount,
  type WidgetContext,
} from './widgetContent';

export function TickerWidget({ context }: { context: WidgetContext }): ReactNode {
  const { row, notice } = buildTickerContent(context);
  const drawTime = formatDrawTime(context);
  const noticeText = notice !== null && <WidgetText variant="notice" text={notice} />;

  if (!row) {
    const message = summarizeCount(context, 0);
    return (
      <WidgetCard
        link={context.snapshot.links.feed}
        accessibilityLabel={joinLabels([message, notice, drawTime])}
        style={{ justifyContent: 'center', paddingHorizontal: WIDGET_PADDING }}
      >
        <WidgetText variant="title" text={message} maxLines={2} />
        {drawTime !== null && <WidgetText variant="detail" text={drawTime} />}
        {noticeText}
      </WidgetCard>
    );
  }

  return (
    <WidgetCard
      link={row.link}
      accessibilityLabel={joinLabels([row.accessibilityLabel, notice, drawTime])}
      style={{ justifyContent: 'center' }}
    >
      <WidgetRow
        row={{ ...row, detail: `${row.detail} · ${drawTime}` }}
        titleLineCount={notice ? 1 : 2}
      >
        {noticeText}
      </WidgetRow>
    </WidgetCard>
  );
}
