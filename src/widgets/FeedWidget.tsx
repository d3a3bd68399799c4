import { faNewspaper } from '@fortawesome/free-solid-svg-icons/faNewspaper';
import type { ReactNode } from 'react';
import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { i18n } from '@/locales/i18n';

import { WIDGET_PADDING, WidgetCard } from './parts/WidgetCard';
import { WidgetEventList } from './parts/WidgetEventList';
import { WidgetMessage } from './parts/WidgetMessage';
import { WidgetText } from './parts/WidgetText';
import {
  formatDrawTime,
  getStaleNotice,
  joinLabels,
  selectEvents,
  summarizeCount,
  type WidgetContext,
} from './widgetContent';

/** From this height, a title may take two lines. */
const LARGE_WIDGET_MIN_HEIGHT = 280;

const t = i18n.getFixedT(null, 'widgets');

export function FeedWidget({
  context,
  height,
}: {
  context: WidgetContext;
  height: number;
}): ReactNode {
  const events = selectEvents(context);
  const notice = getStaleNotice(context);
  const drawTime = formatDrawTime(context);
  const summary = summarizeCount(context, events.length);
  return (
    <WidgetCard
      link={context.snapshot.links.feed}
      accessibilityLabel={joinLabels([t('gallery.feed.name'), summary, notice, drawTime])}
    >
      {events.length > 0 ? (
        <WidgetEventList
          events={events}
          nowMs={context.nowMs}
          titleLineCount={height >= LARGE_WIDGET_MIN_HEIGHT ? 2 : 1}
        />
      ) : (
        <WidgetMessage icon={faNewspaper} text={summary} />
      )}
      {drawTime !== null && (
        <FlexWidget style={styles.footer}>
          <FlexWidget style={styles.footnote}>
            {notice ? (
              <WidgetText variant="notice" text={notice} maxLines={2} />
            ) : (
              <WidgetText variant="detail" text={t('content.disclaimer')} />
            )}
          </FlexWidget>
          <WidgetText variant="detail" text={drawTime} />
        </FlexWidget>
      )}
    </WidgetCard>
  );
}

const styles = {
  footer: {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: WIDGET_PADDING,
    paddingTop: 2,
    paddingBottom: 10,
  },
  footnote: { flex: 1, width: 0, marginRight: 8 },
} satisfies Record<string, FlexWidgetStyle>;
