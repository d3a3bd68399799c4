import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';

import { fontFamilies } from '@/constants/theme';
import { ANDROID_WIDGET_NAMES } from '@/widgets/buildAndroidWidget';

const APP_ID = 'org.example.groundtrack';
const INPUT_PATHS = [
  'package.json',
  'app.config.ts',
  'assets',
  'plugins',
  'src/locales',
  'targets',
];
const PREBUILD_TIMEOUT_MS = 300_000;
const APP_ENTITLEMENTS_PATH = 'ios/Groundtrack/Groundtrack.entitlements';
const WIDGET_ENTITLEMENTS_PATH = 'ios/.targets/GroundtrackWidgets/generated.entitlements';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

let projectDirectory: string;

// Prebuild only writes text files from Expo's template: it needs no SDK and no network.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'groundtrack-prebuild-'));
  for (const inputPath of INPUT_PATHS)
    cpSync(inputPath, resolvePath(inputPath), { recursive: true });
  symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APP_ID,
      APP_VARIANT: 'production',
      API_BASE_URL: 'https://groundtrack.example.org',
    },
    stdio: 'pipe',
    timeout: PREBUILD_TIMEOUT_MS,
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function resolvePath(relativePath: string) {
  return path.join(projectDirectory, relativePath);
}

function readText(relativePath: string) {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

function readPlist(relativePath: string) {
  return plist.parse(readText(relativePath));
}

function readAndroidXml(relativePath: string) {
  return xmlParser.parse(readText(`android/app/src/main/${relativePath}`));
}

function readManifest() {
  return readAndroidXml('AndroidManifest.xml').manifest;
}

function readWidgetProvider(widgetName: string) {
  return readAndroidXml(`res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`)[
    'appwidget-provider'
  ];
}

describe('iOS', () => {
  test.each([
    'GroundtrackWidgets.appex in Embed Foundation Extensions',
    `PRODUCT_BUNDLE_IDENTIFIER = ${APP_ID}.widgets;`,
    'IPHONEOS_DEPLOYMENT_TARGET = 17.0;',
  ])('the Xcode project has the widget target: %s', (expected) => {
    expect(readText('ios/Groundtrack.xcodeproj/project.pbxproj')).toContain(expected);
  });

  test.each([APP_ENTITLEMENTS_PATH, WIDGET_ENTITLEMENTS_PATH])(
    '%s has the App Group',
    (filePath) => {
      expect(readPlist(filePath)['com.apple.security.application-groups']).toEqual([
        `group.${APP_ID}`,
      ]);
    },
  );

  test('the app has no push entitlement', () => {
    expect(readPlist(APP_ENTITLEMENTS_PATH)).not.toHaveProperty('aps-environment');
  });

  test('the background modes are fetch and processing', () => {
    const { UIBackgroundModes } = readPlist('ios/Groundtrack/Info.plist');

    expect(UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
  });

  test('the widget target holds the fonts that it declares', () => {
    const { UIAppFonts } = readPlist('targets/widgets/Info.plist');

    expect(readdirSync(resolvePath('targets/widgets/Fonts'))).toEqual(UIAppFonts);
  });
});

describe('Android', () => {
  test('each widget has a receiver', () => {
    const expected = ANDROID_WIDGET_NAMES.map((name) => ({ name: `.widget.${name}` }));

    expect(readManifest().application.receiver).toMatchObject(expected);
  });

  test.each(ANDROID_WIDGET_NAMES)('%s updates every 30 minutes', (widgetName) => {
    expect(readWidgetProvider(widgetName).updatePeriodMillis).toBe('1800000');
  });

  test.each(ANDROID_WIDGET_NAMES)('%s has a picture for the widget picker', (widgetName) => {
    expect(readWidgetProvider(widgetName).previewImage).toMatch(/^@drawable\//);
  });

  test('the map widget has a configuration activity', () => {
    expect(readWidgetProvider('ConflictMap').configure).toBe(
      `${APP_ID}.WidgetConfigurationActivity`,
    );
  });

  test('the assets hold the fonts of the widgets', () => {
    const { medium, semibold, bold } = fontFamilies;
    const expected = [medium, semibold, bold].map((family) => `${family}.ttf`);

    expect(readdirSync(resolvePath('android/app/src/main/assets/fonts'))).toEqual(expected);
  });

  test.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
  ])('the permission %s is removed', (permission) => {
    expect(readManifest()['uses-permission']).toContainEqual(
      expect.objectContaining({ name: `android.permission.${permission}`, node: 'remove' }),
    );
  });

  test('Gradle accepts the ProGuard file that the Mapbox library names', () => {
    expect(readText('android/gradle.properties')).toContain('proguardAndroidTxt.disallowed=false');
  });

  test('R8 keeps the constructor of the WorkManager database', () => {
    expect(readText('android/app/proguard-rules.pro')).toContain('RoomDatabase { <init>(); }');
  });

  test('cloud backup is off', () => {
    expect(readManifest().application.allowBackup).toBe('false');
  });
});
