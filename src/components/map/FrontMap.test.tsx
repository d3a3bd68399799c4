import { buildEvent, buildFront } from '@test/builders';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { FrontMap } from './FrontMap';

async function renderDot(estimated: boolean) {
  const event = buildEvent({ impact: { lat: 14.1, lon: 42.6, estimated } });
  await render(<FrontMap bbox={buildFront().bbox} events={[event]} />);
  await fireEvent(screen.getByTestId('front-map', { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: { width: 92, height: 84 } },
  });
  return screen.getByTestId('event-dot', { includeHiddenElements: true });
}

test('fills the dot of an exact position', async () => {
  expect(await renderDot(false)).not.toHaveProp('fill', null);
});

test('draws the dot of an estimated position hollow', async () => {
  expect(await renderDot(true)).toHaveProp('fill', null);
});
