import { appendFile, cp, readFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, withPlugins } from 'expo/config-plugins';
import type { ResourcePath, Widget } from 'react-native-android-widget';

import strings from '../src/locales/en/widgets.json';

/** The shortest period that Android accepts. */
const UPDATE_PERIOD_MS = 30 * 60_000;
const IOS_FONT_DIRECTORY = 'targets/widgets/Fonts';
const ROOM_KEEP_RULE = '-keep class * extends androidx.room.RoomDatabase { <init>(); }';

const fonts = ['500Medium', '600SemiBold', '700Bold'].map(
  (weight): ResourcePath =>
    `./node_modules/@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`,
);

function getSharedOptions(kind: keyof typeof strings.gallery): Partial<Widget> {
  return {
    label: strings.gallery[kind].name,
    description: strings.gallery[kind].description,
    previewImage: `./assets/widgets/${kind}.png`,
    updatePeriodMillis: UPDATE_PERIOD_MS,
  };
}

/** Each name is a receiver's class name. Renaming one removes that widget from home screens. */
const widgets: Widget[] = [
  {
    ...getSharedOptions('map'),
    name: 'ConflictMap',
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    widgetFeatures: 'reconfigurable',
  },
  {
    ...getSharedOptions('feed'),
    name: 'EventFeed',
    minWidth: '250dp',
    minHeight: '110dp',
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
  },
  {
    ...getSharedOptions('ticker'),
    name: 'Ticker',
    minWidth: '250dp',
    minHeight: '40dp',
    targetCellWidth: 4,
    targetCellHeight: 1,
    resizeMode: 'horizontal',
  },
];

/** The extension is a bundle of its own, and Xcode takes its resources from its directory. */
const withIosWidgetFonts: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const font of fonts) {
        const outputPath = path.join(projectRoot, IOS_FONT_DIRECTORY, path.basename(font));
        await cp(path.join(projectRoot, font), outputPath);
      }
      return modConfig;
    },
  ]);

/**
 * Widget updates and background checks run on WorkManager, which creates its Room database by
 * reflection at launch. Without ROOM_KEEP_RULE, R8 removes that constructor from a release build.
 */
const withWorkManagerKeepRule: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const rulesPath = path.join(platformProjectRoot, 'app/proguard-rules.pro');
      const rules = await readFile(rulesPath, 'utf8');
      if (!rules.includes(ROOM_KEEP_RULE)) await appendFile(rulesPath, `\n${ROOM_KEEP_RULE}\n`);
      return modConfig;
    },
  ]);

/** Adds the iOS extension in targets/widgets and the three Android receivers. */
const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    '@bacons/apple-targets',
    withIosWidgetFonts,
    ['react-native-android-widget', { fonts, widgets }],
    withWorkManagerKeepRule,
  ]);

export default withWidgets;
