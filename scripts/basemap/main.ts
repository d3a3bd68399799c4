/** Builds the basemap from Natural Earth and GeoNames. See docs/basemap.md. */
import path from 'node:path';

import { readCountryLabels, readSeaLabels } from './areaLabels';
import { buildBundledTiles } from './bundledTiles';
import { readHillshade } from './hillshade';
import { readLayerSources } from './layers';
import { replaceDirectory } from './outputFiles';
import { buildServedTiles } from './servedTiles';
import { buildTownLabels } from './townLabels';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

async function generateBasemap(inputDirectory: string | undefined): Promise<void> {
  if (!inputDirectory) throw new Error('Usage: npm run generate:basemap -- INPUT_DIRECTORY');

  const hillshade = await readHillshade(inputDirectory);
  const layers = await readLayerSources(inputDirectory);
  const labels = [
    ...(await readCountryLabels(inputDirectory)),
    ...(await readSeaLabels(inputDirectory)),
    ...buildTownLabels(),
  ].sort((first, second) => first.properties.rank - second.properties.rank);

  const servedTiles = await buildServedTiles(layers, labels, hillshade);
  const bundledTiles = await buildBundledTiles(layers, labels, hillshade);
  await replaceDirectory(path.join(PROJECT_DIRECTORY, 'website/public/basemap'), servedTiles);
  await replaceDirectory(path.join(PROJECT_DIRECTORY, 'src/constants/basemapData'), bundledTiles);
}

generateBasemap(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
