import { getPlaybackPositionMs, seekPlayback, startPlayback, togglePlayback } from './playback';

const playing = startPlayback('event-1', 1000);

test('advances with the clock while playing', () => {
  expect(getPlaybackPositionMs(playing, 3500)).toBe(2500);
});

test('holds its position while paused', () => {
  expect(getPlaybackPositionMs(togglePlayback(playing, 3500), 9000)).toBe(2500);
});

test('resumes from the paused position', () => {
  const resumed = togglePlayback(togglePlayback(playing, 3500), 9000);

  expect(getPlaybackPositionMs(resumed, 9100)).toBe(2600);
});

test('seeking pauses and keeps the replayed event', () => {
  const expected = { eventId: 'event-1', positionMs: 400, startedAtMs: null };

  expect(seekPlayback(playing, 400)).toEqual(expected);
});
