import {
  buildAlertDraft,
  buildAlertRule,
  buildEvent,
  buildEvents,
  buildStrait,
} from '@test/builders';
import { createFakeDevice, type FakeDevice } from '@test/fakes/createFakeDevice';

import type { AlertDraft } from '@/models/alerts/alertRule';

import { createServices } from '../createServices';
import { encodeRecord } from '../local/versionedRecord';

/** Every check builds new services, so each one also follows a restart. */
async function runCheck(device: FakeDevice) {
  await createServices(device).syncFeed();
}

/** Returns a device that has synced an empty feed and then saved drafts. */
async function createDeviceWithRules(drafts: AlertDraft[] = [buildAlertDraft()]) {
  const device = await createFakeDevice();
  await runCheck(device);
  for (const draft of drafts) await createServices(device).alerts.saveRule(draft);
  return device;
}

describe('notifications', () => {
  test('one match names front and kind in the title, and the event in the body', async () => {
    const device = await createDeviceWithRules();
    const event = buildEvent({ title: 'Ship struck', casualtiesText: 'Three people were killed' });
    device.server.data.events = [event];

    await runCheck(device);

    expect(device.notifier.notifications).toEqual([
      {
        title: 'Red Sea: missile report',
        body: 'Ship struck\nBased on published reports.',
        target: { type: 'event', event },
      },
    ]);
  });

  test('two overlapping rules produce one grouped notification', async () => {
    const device = await createDeviceWithRules([
      buildAlertDraft({ fronts: ['red_sea'] }),
      buildAlertDraft({ fronts: ['red_sea', 'sudan'] }),
    ]);
    device.server.data.events = [...buildEvents(3), ...buildEvents(2, { theater: 'sudan' })];

    await runCheck(device);

    expect(device.notifier.notifications).toEqual([
      {
        title: '5 new events in Red Sea and Sudan',
        body: expect.stringMatching(/Based on published reports\.$/),
        target: { type: 'feed' },
      },
    ]);
  });

  test('two strait changes produce one notification', async () => {
    const straitIds = ['hormuz', 'suez'];
    const device = await createDeviceWithRules([
      buildAlertDraft({ straitChanges: true, straitIds }),
    ]);
    device.server.data.straits = straitIds.map((id) => buildStrait({ id, status: 'open' }));
    await runCheck(device);
    device.server.data.straits = straitIds.map((id) => buildStrait({ id, status: 'closed' }));

    await runCheck(device);

    expect(device.notifier.notifications).toEqual([
      {
        title: '2 straits changed status',
        body: expect.stringMatching(/Based on published reports\.$/),
        target: { type: 'theaters' },
      },
    ]);
  });

  test('600 new matches notify once in three checks', async () => {
    const device = await createDeviceWithRules();
    device.server.data.events = buildEvents(600);

    await runCheck(device);
    await runCheck(device);
    await runCheck(device);

    expect(device.notifier.notifications).toHaveLength(1);
  });

  test('a newly imported event older than 72 hours does not notify', async () => {
    const device = await createDeviceWithRules();
    const oldEvent = buildEvent({ occurredAt: '2024-01-02T10:00:00Z' });

    await createServices(device).alerts.checkFeed({ events: [oldEvent], fronts: [], straits: [] });

    expect(device.notifier.notifications).toEqual([]);
  });

  test('an event found while permission was denied is not posted later', async () => {
    const device = await createDeviceWithRules();
    device.server.data.events = [buildEvent()];
    device.notifier.permissionStatus = 'denied';
    await runCheck(device);
    device.notifier.permissionStatus = 'granted';

    await runCheck(device);

    expect(device.notifier.notifications).toEqual([]);
  });

  test('a check that cannot store its state leaves the event for the next check', async () => {
    const device = await createDeviceWithRules();
    device.server.data.events = [buildEvent()];
    device.storage.failsToWrite = true;
    await runCheck(device);
    device.storage.failsToWrite = false;

    await runCheck(device);

    expect(device.notifier.notifications).toHaveLength(1);
  });
});

describe('cached events', () => {
  test('do not fire after a rule is saved', async () => {
    const device = await createFakeDevice({ events: [buildEvent()] });
    await runCheck(device);
    await createServices(device).alerts.saveRule(buildAlertDraft());

    await runCheck(device);

    expect(device.notifier.notifications).toEqual([]);
  });

  test('do not fire after a rule is enabled', async () => {
    const device = await createFakeDevice({ events: [buildEvent()] });
    await createServices(device).alerts.setRuleEnabled(buildAlertRule(), false);
    await runCheck(device);
    await createServices(device).alerts.setRuleEnabled(buildAlertRule(), true);

    await runCheck(device);

    expect(device.notifier.notifications).toEqual([]);
  });
});

describe('stored rules', () => {
  test('survive one corrupt rule', async () => {
    const device = await createFakeDevice();
    const rule = buildAlertRule();
    device.storage.items.set('alertRules', encodeRecord([{ id: 7 }, rule]));

    expect(await createServices(device).alerts.rules.loadState()).toEqual([rule]);
  });

  test('survive a sync while storage is full', async () => {
    const device = await createDeviceWithRules();
    device.server.data.events = [buildEvent()];
    device.storage.failsToWrite = true;

    await runCheck(device);

    expect(await createServices(device).alerts.rules.loadState()).toHaveLength(1);
  });
});
