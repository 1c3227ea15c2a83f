/** @returns {import('./types').HealthSample} */
export function createHealthSample({ date, type, source, value }) {
  return { id: `${date}:${type}:${source}`, date, type, source, value };
}

/**
 * Returns one sample of `type` per date, from `samples` sorted by date. A manual entry wins over
 * the health store's.
 */
export function resolveDailySamples(samples, type) {
  const samplesByDate = new Map();
  for (const sample of samples) {
    if (sample.type !== type) continue;
    if (sample.source === 'manual' || !samplesByDate.has(sample.date))
      samplesByDate.set(sample.date, sample);
  }
  return [...samplesByDate.values()];
}
