import type { LinkingOptions } from '@react-navigation/native';

import { APP_LINK_PREFIX } from '@/models/links';
import type { TabParams } from '@/screens/screenProps';

export const linking: LinkingOptions<TabParams> = {
  prefixes: [APP_LINK_PREFIX],
  config: { screens: { GlobeTab: { screens: { Globe: 'replay/:eventId?' } } } },
};
