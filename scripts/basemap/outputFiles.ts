import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** File contents by path, relative to an output directory. */
export type OutputFiles = Map<string, Uint8Array | string>;

const GIT_ATTRIBUTES = '* linguist-generated -diff\n';

/** Replaces the contents of outputDirectory with files, and marks them as generated for Git. */
export async function replaceDirectory(outputDirectory: string, files: OutputFiles): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  let byteCount = 0;
  for (const [relativePath, contents] of files) {
    const filePath = path.join(outputDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, contents);
    byteCount += Buffer.byteLength(contents);
  }
  await writeFile(path.join(outputDirectory, '.gitattributes'), GIT_ATTRIBUTES);
  console.log(`${outputDirectory}: ${files.size} files, ${Math.round(byteCount / 1000)} kB`);
}
