import { clearInterval, clearTimeout, setInterval, setTimeout } from 'node:timers';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking } from 'react-native';

configure({ asyncUtilTimeout: 15_000 });

// The app runs on real timers and a real socket, so updates arrive outside act(), as on a phone.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// The preset's mocks of these modules discard their listeners. Tests emit through DeviceEventEmitter.
AppState.currentState = 'active';
jest
  .mocked(AppState.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));
jest
  .mocked(Linking.addEventListener)
  .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));

// react-query's garbage-collection timers must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timerId) => clearTimeout(Number(timerId)),
  clearInterval: (timerId) => clearInterval(Number(timerId)),
});
