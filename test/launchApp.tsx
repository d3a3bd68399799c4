import './setupPlatform';

import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { NativeViews, TimeFieldProps } from '@/hooks/useServices';
import { createServices } from '@/services/createServices';

import type { FakeDevice } from './fakes/createFakeDevice';
import { createFakeGlobe } from './fakes/createFakeGlobe';

// Screens wait for a real HTTP server, which a loaded machine can delay past the default 1 s.
configure({ asyncUtilTimeout: 10_000 });

export const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function FakeTimeField({ label, value, onChange }: TimeFieldProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Cold-starts the real App on device. A second launch on the same device is a restart. */
export async function launchApp(device: FakeDevice, viewOverrides: Partial<NativeViews> = {}) {
  const globe = createFakeGlobe();
  const views = {
    GlobeView: globe.GlobeView,
    TimeField: FakeTimeField,
    TileMap: null,
    ...viewOverrides,
  };
  const services = { ...createServices(device), views };
  await render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await screen.findByTestId('GlobeTab');
  return { globe, services };
}

/** Fills the device's caches as an earlier launch would have. */
export async function syncDevice(device: FakeDevice) {
  const services = createServices(device);
  await Promise.all([services.syncFeed(), services.archive.dayIndex.refreshCache()]);
  return services;
}

type TabLabel = 'Globe' | 'Feed' | 'Theaters' | 'Alerts' | 'Settings';

export async function openTab(name: TabLabel) {
  await fireEvent.press(screen.getByTestId(`${name}Tab`));
}

export async function launchOnTab(name: TabLabel, device: FakeDevice) {
  const app = await launchApp(device);
  await openTab(name);
  return app;
}

export async function setSwitch(label: string, value: boolean) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

export async function pressControl(label: string | RegExp) {
  await fireEvent.press(await screen.findByLabelText(label));
}

export async function openLink(url: string) {
  await act(() => DeviceEventEmitter.emit('url', { url }));
}

export async function returnToForeground() {
  await act(() => DeviceEventEmitter.emit('change', 'active'));
}
