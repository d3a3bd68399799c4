import { buildSnapshot, buildWidgetInfo, listTexts, TEST_WIDGET_ID } from '@test/widgetTrees';

import { updateAndroidWidgets } from './androidWidgets';

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}));

const { AndroidWidget } = jest.requireMock(
  'react-native-android-widget/lib/commonjs/AndroidWidget',
);

test('draws each placed widget before it resolves', async () => {
  const placedWidgets = [
    buildWidgetInfo('ConflictMap'),
    { ...buildWidgetInfo('ConflictMap'), widgetId: 8 },
    { ...buildWidgetInfo('Ticker'), widgetId: 9 },
  ];
  AndroidWidget.getWidgetInfo.mockImplementation(async (name: string) =>
    placedWidgets.filter(({ widgetName }) => widgetName === name),
  );

  await updateAndroidWidgets(buildSnapshot({}, Date.now()));

  const { calls } = (AndroidWidget.drawWidgetById as jest.Mock).mock;
  expect(calls.map(([{ light }, , widgetId]) => [widgetId, listTexts(light)[0]])).toEqual([
    [TEST_WIDGET_ID, 'Red Sea'],
    [8, 'Choose a theater'],
    [9, 'No reported events in the last 72 hours'],
  ]);
});
