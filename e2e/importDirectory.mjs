import { readdirSync } from 'node:fs';

/** Imports each module of a directory of `e2e/` and returns `[fileNameWithoutExtension, module]` pairs. */
export function importDirectory(directoryName) {
  const directoryUrl = new URL(`${directoryName}/`, import.meta.url);
  return Promise.all(
    readdirSync(directoryUrl).map(async fileName => [
      fileName.replace('.mjs', ''),
      await import(new URL(fileName, directoryUrl)),
    ]),
  );
}
