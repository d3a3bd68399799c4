/** Writes the iOS widgets' glyphs and the pictures of Android's widget picker. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { renderGalleryPictures } from './galleryPictures';
import { buildGlyphCatalog } from './glyphCatalog';

async function generateWidgetAssets(): Promise<void> {
  const contentsByPath = { ...buildGlyphCatalog(), ...(await renderGalleryPictures()) };
  for (const [outputPath, content] of Object.entries(contentsByPath)) {
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, content);
    console.log(`Wrote ${outputPath}`);
  }
}

void generateWidgetAssets();
