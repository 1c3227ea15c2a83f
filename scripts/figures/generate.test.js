import { readdirSync, statSync } from 'node:fs';

const ASSET_DIRECTORY = 'assets/figures';
const MAX_TOTAL_BYTES = 1_600_000;

test('the generated assets fit their size budget', () => {
  const sizes = readdirSync(ASSET_DIRECTORY).map(
    (name) => statSync(`${ASSET_DIRECTORY}/${name}`).size,
  );

  expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
});
