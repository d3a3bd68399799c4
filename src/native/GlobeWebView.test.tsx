import { fireEvent, render, screen } from '@testing-library/react-native';

import { GlobeWebView } from './GlobeWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('react-native').View }));

const ORIGIN = 'https://groundtrack.example.org';
const LOOKALIKE_URL = `${ORIGIN}.other.example/globe/`;

async function renderWebView() {
  const handlers = { onMessage: jest.fn(), onError: jest.fn() };
  await render(<GlobeWebView ref={null} url={`${ORIGIN}/globe/`} {...handlers} />);
  return handlers;
}

function emitEvent(name: string, event: object = {}) {
  return fireEvent(screen.getByTestId('globe-web-view'), name, event);
}

test.each([ORIGIN, `${ORIGIN}/globe/`])('forwards a message from %s', async (url) => {
  const { onMessage } = await renderWebView();

  await emitEvent('message', { nativeEvent: { url, data: 'text' } });

  expect(onMessage).toHaveBeenCalledWith('text');
});

test('ignores a message from another origin', async () => {
  const { onMessage } = await renderWebView();

  await emitEvent('message', { nativeEvent: { url: LOOKALIKE_URL, data: 'text' } });

  expect(onMessage).not.toHaveBeenCalled();
});

test('refuses navigation to another origin', async () => {
  await renderWebView();

  expect(await emitEvent('shouldStartLoadWithRequest', { url: LOOKALIKE_URL })).toBe(false);
});

test('reports an HTTP error', async () => {
  const { onError } = await renderWebView();

  await emitEvent('httpError', { nativeEvent: { statusCode: 502 } });

  expect(onError).toHaveBeenCalledWith('HTTP status 502');
});

test('reports only the third termination of the content process', async () => {
  const { onError } = await renderWebView();

  await emitEvent('renderProcessGone');
  await emitEvent('contentProcessDidTerminate');
  await emitEvent('renderProcessGone');

  expect(onError).toHaveBeenCalledTimes(1);
});
