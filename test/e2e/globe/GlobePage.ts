import { expect, type Locator, type Page, test as baseTest } from '@playwright/test';

import type { ReportedEvent } from '@/models/api';
import {
  decodeGlobeMessage,
  encodeMessage,
  type GlobeMessage,
  type HostMessage,
  type ViewInsets,
} from '@/models/globeMessages';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Drives /globe/ through the same bridge as the app's WebView. */
export class GlobePage {
  readonly receivedMessages: GlobeMessage[] = [];

  constructor(readonly page: Page) {}

  async loadPage() {
    await this.page.exposeFunction('receiveGlobeMessage', (text: string) => {
      this.receivedMessages.push(decodeGlobeMessage(text));
    });
    await this.page.addInitScript(
      'window.ReactNativeWebView = { postMessage: (text) => receiveGlobeMessage(text) }',
    );
    await this.page.goto('/globe/');
    await expect.poll(() => this.receivedMessages).not.toEqual([]);
  }

  /** Loads the page with reduced motion, and waits for the first marker or front label. */
  async loadEvents(events: ReportedEvent[]) {
    await this.loadPage();
    await this.setViewport({ isMotionReduced: true });
    await this.sendMessage({ type: 'setEvents', events });
    await this.waitForRest();
  }

  /** Returns once the globe has had a frame in which to apply text. */
  async sendText(text: string) {
    await this.page.evaluate((data) => {
      window.dispatchEvent(new MessageEvent('message', { data }));
      return new Promise(requestAnimationFrame);
    }, text);
  }

  async sendMessage(message: HostMessage) {
    await this.sendText(encodeMessage(message));
  }

  async setViewport(options: { isMotionReduced: boolean; insets?: ViewInsets }) {
    await this.sendMessage({ type: 'setViewport', insets: NO_INSETS, ...options });
  }

  async startReplay(positionMs = 0) {
    const playback = { eventId: null, positionMs, startedAtMs: Date.now() };
    await this.sendMessage({ type: 'setPlayback', playback });
  }

  async seekReplay(positionMs: number) {
    const playback = { eventId: null, positionMs, startedAtMs: null };
    await this.sendMessage({ type: 'setPlayback', playback });
    await this.waitForRest();
  }

  async waitForRest() {
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
    await expect(this.page.locator('[aria-busy=false]')).toBeAttached();
  }

  getMarker(name: string | RegExp) {
    return this.page.getByRole('button', { name });
  }

  async listMarkerNames() {
    await this.waitForRest();
    const markers = this.page.getByRole('button');
    return markers.evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));
  }

  async getCenter(marker: Locator) {
    await this.waitForRest();
    const { x, y, width, height } = await marker.evaluate((button) =>
      button.getBoundingClientRect(),
    );
    return { x: x + width / 2, y: y + height / 2 };
  }

  listTaps() {
    return this.receivedMessages.flatMap((message) =>
      message.type === 'tap' ? [message.eventIds] : [],
    );
  }
}

export const test = baseTest.extend<{ globe: GlobePage }>({
  globe: ({ page }, provide) => provide(new GlobePage(page)),
});
