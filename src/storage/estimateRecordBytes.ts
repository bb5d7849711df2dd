import { mean } from 'jstat';
import type { KeyValueStorage } from '../types/services/platform';
import { PLAN_KEYS, RESULT_PREFIX, RUN_PREFIX } from './keys';

const MAX_SAMPLE_SIZE = 200;

/** Extrapolates from evenly spaced records, because reading all of them can take minutes. */
export async function estimateRecordBytes(
  storage: KeyValueStorage,
): Promise<number> {
  const allKeys = await storage.getAllKeys();
  let totalBytes = 0;
  for (const prefix of [PLAN_KEYS.itemPrefix, RUN_PREFIX, RESULT_PREFIX]) {
    const keys = allKeys.filter(key => key.startsWith(prefix));
    if (keys.length === 0) {
      continue;
    }
    const stride = Math.ceil(keys.length / MAX_SAMPLE_SIZE);
    const sampleKeys = keys.filter((_, index) => index % stride === 0);
    const textByKey = await storage.getMany(sampleKeys);
    const meanBytes = mean(sampleKeys.map(key => textByKey[key]?.length ?? 0));
    totalBytes += meanBytes * keys.length;
  }
  return Math.round(totalBytes);
}
