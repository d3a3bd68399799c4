import { type ConfigPlugin, withGradleProperties, withPlugins } from 'expo/config-plugins';

const PROPERTY_KEY = 'android.r8.proguardAndroidTxt.disallowed';

/** The build.gradle of @rnmapbox/maps names proguard-android.txt, which AGP 9 rejects by default. */
const withLegacyProguardFile: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    const otherItems = modConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== PROPERTY_KEY,
    );
    modConfig.modResults = [...otherItems, { type: 'property', key: PROPERTY_KEY, value: 'false' }];
    return modConfig;
  });

const withMapbox: ConfigPlugin = (config) =>
  withPlugins(config, ['@rnmapbox/maps', withLegacyProguardFile]);

export default withMapbox;
