import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { getLinkingURL } from 'expo-linking';

import { FRONT_IDS } from '@/models/api';
import { APP_LINK_PREFIX } from '@/models/links';
import type { TabParams } from '@/screens/screenProps';

/** Maps groundtrack:// links, and the website's /e/{eventId} links on serverUrl, to screens. */
export function createLinking(serverUrl: string): LinkingOptions<TabParams> {
  return {
    prefixes: [APP_LINK_PREFIX, serverUrl],
    // The default gives up on the launch URL after 150 ms.
    getInitialURL: getLinkingURL,
    // A query would become route parameters, which a link must not be able to set.
    getStateFromPath: (path, options) => getStateFromPath(path.replace(/[?#].*/, ''), options),
    config: {
      screens: {
        GlobeTab: { screens: { Globe: { path: 'replay/:eventId?', alias: ['e/:eventId'] } } },
        FeedTab: {
          screens: {
            Feed: {
              path: 'feed/:frontId?',
              parse: { frontId: (value: string) => FRONT_IDS.find((id) => id === value) },
            },
          },
        },
        TheatersTab: { screens: { Theaters: 'theaters' } },
        AlertsTab: { screens: { Alerts: 'alerts' } },
        SettingsTab: {
          initialRouteName: 'Settings',
          screens: {
            Settings: 'settings',
            Widgets: 'settings/widgets',
            WidgetBinding: {
              path: 'settings/widgets/:widgetId([0-9]{1,10})',
              parse: { widgetId: Number },
            },
          },
        },
      },
    },
  };
}
