import { fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { GlobeViewProps } from '@/hooks/useServices';
import {
  decodeHostMessage,
  encodeMessage,
  type GlobeMessage,
  type HostMessage,
} from '@/models/globeMessages';

/** A globe page that records what the app sends it, through the real message protocol. */
export function createFakeGlobe() {
  const messages: HostMessage[] = [];

  function GlobeView({ ref, ...props }: GlobeViewProps) {
    useImperativeHandle(ref, () => ({
      postMessage: (text) => messages.push(decodeHostMessage(text)),
    }));
    return <View testID="globe-view" {...props} />;
  }

  async function sendMessage(message: GlobeMessage) {
    await fireEvent(await screen.findByTestId('globe-view'), 'message', encodeMessage(message));
  }

  return {
    GlobeView,
    messages,
    sendMessage,
    getEvents: () => messages.findLast((message) => message.type === 'setEvents')?.events ?? [],
    getPlayback: () => messages.findLast((message) => message.type === 'setPlayback')?.playback,
  };
}
