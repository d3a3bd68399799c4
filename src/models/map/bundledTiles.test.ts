import { readLabels } from './bundledTiles';

jest.mock('@/constants/basemapData/tiles.generated.json', () => {
  throw new Error('The tile data was evaluated');
});

test('evaluates the tile data at the first read and not at import', () => {
  expect(() => readLabels({ z: 0, x: 0, y: 0 })).toThrow('The tile data was evaluated');
});
