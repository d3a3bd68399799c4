import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const BACKGROUND_COLOR = '#151718';
const ACCENT_COLOR = '#FC9E23';

/** Returns an environment variable, reading a blank line in .env as unset. */
function readSetting(name: string): string | undefined {
  return process.env[name] || undefined;
}

const isRelease = (readSetting('APP_VARIANT') ?? process.env.NODE_ENV) === 'production';
const appId = readSetting('APP_ID') ?? 'app.groundtrack.mobile';
/** The iOS container that the app shares with its widgets. */
const appGroup = `group.${appId}`;
const apiBaseUrl = readSetting('API_BASE_URL')?.replace(/\/+$/, '');
const globeUrl = readSetting('GLOBE_URL');

function requireHttpsUrl(name: string, value: string | undefined): void {
  if (!value?.startsWith('https://')) {
    throw new Error(
      `${name} must be an https:// URL in a release build, got ${value ?? 'no value'}`,
    );
  }
}

if (isRelease) {
  requireHttpsUrl('API_BASE_URL', apiBaseUrl);
  if (globeUrl) requireHttpsUrl('GLOBE_URL', globeUrl);
}

/** The hosts whose /e/{eventId} links open the app. Both platforms require HTTPS. */
const linkHosts = apiBaseUrl?.startsWith('https://') ? [new URL(apiBaseUrl).hostname] : [];

/** Stops the WebView and the unused Firebase library from contacting Google. */
const withAndroidOptOuts: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (manifestConfig) => {
    const { getMainApplicationOrThrow, addMetaDataItemToMainApplication } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(manifestConfig.modResults);
    const metadata = {
      'android.webkit.WebView.MetricsOptOut': 'true',
      'android.webkit.WebView.EnableSafeBrowsing': 'false',
      firebase_messaging_auto_init_enabled: 'false',
    };
    for (const [name, value] of Object.entries(metadata)) {
      addMetaDataItemToMainApplication(application, name, value);
    }
    return manifestConfig;
  });

const config: ExpoConfig = {
  name: 'Groundtrack',
  slug: 'groundtrack',
  scheme: 'groundtrack',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    appleTeamId: readSetting('APPLE_TEAM_ID'),
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    entitlements: { 'com.apple.security.application-groups': [appGroup] },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries({
        UserDefaults: ['CA92.1', '1C8F.1'],
        FileTimestamp: ['C617.1'],
        SystemBootTime: ['35F9.1'],
      }).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/e/' }],
    })),
  },
  plugins: [
    'expo-background-task',
    'expo-task-manager',
    'expo-web-browser',
    './plugins/withMapbox',
    './plugins/withWidgets',
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
  extra: {
    appGroup,
    apiBaseUrl,
    globeUrl,
    mapboxAccessToken: readSetting('MAPBOX_ACCESS_TOKEN'),
    developmentServerPort: readSetting('SERVER_PORT') ?? '8080',
    eas: { projectId: readSetting('EAS_PROJECT_ID') },
  },
};

export default withAndroidOptOuts(config);
