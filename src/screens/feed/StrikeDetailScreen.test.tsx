import { buildEvent, buildSource } from '@test/builders';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { launchOnTab, pressControl } from '@test/launchApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import type { ReportedEvent } from '@/models/api';

const attribution = {
  name: 'Wikipedia contributors',
  url: 'https://wiki.example.org/page',
  license: 'CC BY-SA 4.0',
};

async function openStrikeDetail(overrides: Partial<ReportedEvent> = {}, timeZone = 'UTC') {
  const device = await createFakeDevice({ events: [buildEvent(overrides)] });
  device.clock.timeZone = timeZone;
  await launchOnTab('Feed', device);
  await fireEvent.press(await screen.findByTestId('event-row'));
  await screen.findByLabelText('Share');
  return device;
}

test('shows the UTC time and the local time', async () => {
  await openStrikeDetail({ occurredAt: '2024-01-15T13:05:00Z' }, 'Pacific/Auckland');

  expect(screen.getByText('15 Jan 2024, 13:05')).toBeOnTheScreen();
  expect(screen.getByText('16 Jan 2024, 02:05')).toBeOnTheScreen();
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'never converts a day-precision event in %s',
  async (timeZone) => {
    await openStrikeDetail({ occurredAt: '2024-01-15T12:00:00Z', timePrecision: 'day' }, timeZone);

    expect(screen.getByText('15 Jan 2024')).toBeOnTheScreen();
    expect(screen.getByText('Time not reported')).toBeOnTheScreen();
    expect(screen.queryByText(/\d\d:\d\d/)).toBeNull();
  },
);

test('does not present the area of an event without coordinates as its position', async () => {
  await openStrikeDetail({ launch: null, impact: null, locationName: 'Yemen' });

  expect(screen.getByText('Yemen; no exact position')).toBeOnTheScreen();
});

test('shows a note instead of the map and the replay button without coordinates', async () => {
  await openStrikeDetail({ launch: null, impact: null });

  expect(screen.getByText('Location not reported')).toBeOnTheScreen();
  expect(screen.queryByTestId('outline-map')).toBeNull();
  expect(screen.queryByText('Replay on globe')).toBeNull();
});

test('shows casualty text verbatim and names whose wording it is', async () => {
  await openStrikeDetail({ attribution, casualtiesText: 'injuring "at least" 3 & more' });

  expect(screen.getByText('Casualties, as stated by Wikipedia')).toBeOnTheScreen();
  expect(screen.getByText('injuring "at least" 3 & more')).toBeOnTheScreen();
});

test('shows the attribution and licence of an imported event', async () => {
  await openStrikeDetail({ attribution });

  expect(screen.getByText('Adapted from Wikipedia contributors · CC BY-SA 4.0')).toBeOnTheScreen();
});

test('shows outlet and host for a source without a headline', async () => {
  await openStrikeDetail({
    sources: [buildSource({ headline: '', url: 'https://www.example.org/a' })],
  });

  expect(screen.getByRole('link')).toHaveTextContent('Example Newsexample.org');
});

test('opens a source in the in-app browser', async () => {
  const device = await openStrikeDetail();

  await pressControl('Open the report from Example News');

  expect(device.openBrowser).toHaveBeenCalledWith('https://news.example.org/report');
});

test('shares the title, the date and the event’s web link', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });
  const device = await openStrikeDetail({ id: 'rs-1', title: 'Ship struck' });

  await pressControl('Share');

  expect(share).toHaveBeenCalledWith({
    message: `Ship struck (15 Jan 2024)\n${device.server.url}/e/rs-1`,
  });
});
