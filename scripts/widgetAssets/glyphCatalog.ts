import { EVENT_KINDS } from '@/models/api';
import { buildGlyphSvg } from '@/models/widgets/widgetSvg';

const CATALOG_DIRECTORY = 'targets/widgets/Assets.xcassets';

function formatContents(fields: object): string {
  return `${JSON.stringify({ ...fields, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;
}

/** Returns the files, by path, of an Xcode asset catalog with one image for each event kind. */
export function buildGlyphCatalog(): Record<string, string> {
  const contentsByPath: Record<string, string> = {};
  contentsByPath[`${CATALOG_DIRECTORY}/Contents.json`] = formatContents({});
  for (const kind of EVENT_KINDS) {
    const directory = `${CATALOG_DIRECTORY}/${kind}.imageset`;
    const filename = `${kind}.svg`;
    contentsByPath[`${directory}/${filename}`] = `${buildGlyphSvg(kind)}\n`;
    contentsByPath[`${directory}/Contents.json`] = formatContents({
      images: [{ filename, idiom: 'universal' }],
    });
  }
  return contentsByPath;
}
