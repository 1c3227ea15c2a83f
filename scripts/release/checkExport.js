// Fails if a release bundle in build/release/ contains a module from dev/.
import { readFile } from 'node:fs/promises';

const EXPORT_DIRECTORY = 'build/release';

async function readJson(relativePath) {
  return JSON.parse(await readFile(`${EXPORT_DIRECTORY}/${relativePath}`, 'utf8'));
}

const { fileMetadata } = await readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { sources } = await readJson(`${fileMetadata[platform].bundle}.map`);
  if (!sources.includes('/src/App.js')) {
    throw new Error(
      `the ${platform} source map lacks /src/App.js; expected paths relative to the project root`,
    );
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0)
    throw new Error(`the ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
