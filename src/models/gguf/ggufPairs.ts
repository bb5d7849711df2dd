/** GGUF key-value pairs as the engine prints them; an array reads "[8, 8, 4]". */
export type GgufPairs = Record<string, string | undefined>;

export function getArchitecture(pairs: GgufPairs): string {
  return pairs['general.architecture'] ?? 'unknown';
}

/** Returns the values of `<architecture>.<key>`: none, one, or one for each layer. Booleans become 0 and 1. */
export function getHyperparameterValues(
  pairs: GgufPairs,
  key: string,
): number[] {
  const text = pairs[`${getArchitecture(pairs)}.${key}`] ?? '';
  const items = text
    .replace(/true/g, '1')
    .replace(/false/g, '0')
    .match(/\d+(\.\d+)?/g);
  return items?.map(item => Math.round(Number(item))) ?? [];
}

/** Returns the value of `<architecture>.<key>` that applies to the layer, or null when the file has none. */
export function getHyperparameter(
  pairs: GgufPairs,
  key: string,
  layerIndex = 0,
): number | null {
  const values = getHyperparameterValues(pairs, key);
  const value = values[layerIndex] ?? values[0];
  return value !== undefined && Number.isSafeInteger(value) ? value : null;
}
