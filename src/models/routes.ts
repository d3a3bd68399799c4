import type { FrontId, ReportedEvent } from './api';

export interface ReplayParams {
  eventId?: string;
  /** Shown when the event cannot be fetched. Only a notification supplies it. */
  fallbackEvent?: ReportedEvent;
}

/** The parameters of every screen. Each tab's stack registers some of them. */
export type ScreenParams = {
  Globe: ReplayParams | undefined;
  Feed: { frontId?: FrontId } | undefined;
  StrikeDetail: { eventId: string };
  Search: undefined;
  Theaters: undefined;
  Alerts: undefined;
  AlertEditor: { ruleId?: string };
  StraitPicker: undefined;
  Settings: undefined;
  Widgets: undefined;
  WidgetTheater: { configId?: string };
  WidgetBinding: { widgetId: number };
  About: undefined;
};

export type TabName = 'GlobeTab' | 'FeedTab' | 'TheatersTab' | 'AlertsTab' | 'SettingsTab';
