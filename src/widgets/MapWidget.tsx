import { faEarthAfrica } from '@fortawesome/free-solid-svg-icons/faEarthAfrica';
import type { ReactNode } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  OverlapWidget,
  SvgWidget,
} from 'react-native-android-widget';

import { i18n } from '@/locales/i18n';
import type { Size } from '@/models/map/viewport';
import type { WidgetFront } from '@/models/widgets/widgetSnapshot';
import { buildMapSvg } from '@/models/widgets/widgetSvg';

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

/** From this size, the newest events are listed below the map. */
const MIN_SIZE_WITH_LIST: Size = { width: 240, height: 280 };
const LIST_HEIGHT = 100;
const ONE_LINE_CAPTION_MIN_WIDTH = 140;

const t = i18n.getFixedT(null, 'widgets', 'content');

interface MapWidgetProps {
  context: WidgetContext;
  front: WidgetFront;
  size: Size;
}

export function MapWidget({ context, front, size }: MapWidgetProps): ReactNode {
  if (!front.outline) return <MapPlaceholder link={front.link} text={t('needsSync')} />;

  const events = selectEvents(context, front.id);
  const count = events.length;
  const notice = getStaleNotice(context, front.id);
  const drawTime = formatDrawTime(context);
  const summary = summarizeCount(context, count);
  // Stale data cannot show that a front was quiet.
  const countText = count === 0 && notice ? t('unknownCount') : String(count);
  const caption = [t('window'), drawTime].join(
    size.width >= ONE_LINE_CAPTION_MIN_WIDTH ? ' · ' : '\n',
  );
  const hasList =
    count > 0 && size.width >= MIN_SIZE_WITH_LIST.width && size.height >= MIN_SIZE_WITH_LIST.height;
  const mapSize = { width: size.width, height: size.height - (hasList ? LIST_HEIGHT : 0) };

  return (
    <WidgetCard
      link={front.link}
      accessibilityLabel={joinLabels([front.name, summary, notice, drawTime])}
      style={{ paddingBottom: hasList ? 6 : 0 }}
    >
      <OverlapWidget style={mapSize}>
        <SvgWidget svg={buildMapSvg(front.outline, events, mapSize)} style={mapSize} />
        <FlexWidget style={overlayStyle}>
          <FlexWidget style={{ flex: 1 }}>
            <WidgetText variant="heading" text={front.name} maxLines={2} />
          </FlexWidget>
          <WidgetText variant="count" text={countText} />
          <WidgetText variant="caption" text={caption} maxLines={2} />
          {notice !== null && <WidgetText variant="notice" text={notice} maxLines={3} />}
        </FlexWidget>
      </OverlapWidget>
      {hasList && <WidgetEventList events={events} nowMs={context.nowMs} />}
    </WidgetCard>
  );
}

interface MapPlaceholderProps {
  link: string;
  text?: string;
}

export function MapPlaceholder({
  link,
  text = t('chooseTheater'),
}: MapPlaceholderProps): ReactNode {
  return (
    <WidgetCard link={link} accessibilityLabel={text}>
      <WidgetMessage icon={faEarthAfrica} text={text} />
    </WidgetCard>
  );
}

const overlayStyle: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  paddingHorizontal: WIDGET_PADDING,
  paddingVertical: 12,
};
