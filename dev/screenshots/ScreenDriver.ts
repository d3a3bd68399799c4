import type { Page } from '@playwright/test';

import type { ReportedEvent } from '@/models/api';

import type { previewDevice } from '../preview/previewDevice';
import type { StackUrls } from '../stack/temporaryStack';
import type { StubFeed } from '../stubFeed/stubFeed';

type DeviceState = Partial<ReturnType<typeof previewDevice.getState>>;

/** The steps that bring a screen into a state, by the name of the screenshot. */
export type ScreenStates = Record<string, (driver: ScreenDriver) => Promise<unknown>>;

/** Operates the app preview or the website in one page, against a stub feed of its own. */
export class ScreenDriver {
  constructor(
    readonly page: Page,
    readonly stub: StubFeed,
    private readonly urls: StackUrls,
  ) {}

  async openApp(path: string): Promise<void> {
    const query = new URLSearchParams({ server: this.urls.serverUrl, api: this.stub.url });
    await this.page.goto(`${this.urls.previewUrl}${path}?${query}`);
    await this.page.getByTestId('GlobeTab').waitFor();
  }

  async openLoadedApp(path: string): Promise<void> {
    await this.openApp(path);
    await this.waitUntilLoaded();
  }

  async openWebsite(path: string): Promise<void> {
    await this.page.goto(this.urls.serverUrl + path, { waitUntil: 'networkidle' });
  }

  async waitUntilLoaded(): Promise<void> {
    await this.page.getByLabel('Loading').first().waitFor({ state: 'detached' });
  }

  async pressControls(...labels: (string | RegExp)[]): Promise<void> {
    for (const label of labels) {
      await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().click();
    }
  }

  async scrollToText(text: string | RegExp): Promise<void> {
    await this.page
      .getByText(text)
      .last()
      .evaluate((node) => node.scrollIntoView({ block: 'center' }));
  }

  async setDeviceState(state: DeviceState): Promise<void> {
    await this.page.evaluate((nextState) => window.preview?.device.setState(nextState), state);
  }

  updateEvent(eventId: string, fields: Partial<ReportedEvent>): void {
    const { data } = this.stub;
    data.events = data.events.map((event) =>
      event.id === eventId ? { ...event, ...fields } : event,
    );
  }
}
