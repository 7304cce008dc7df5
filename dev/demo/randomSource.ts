import { createSeededRandom } from '../fakes/createSeededRandom';

export type RandomSource = ReturnType<typeof createRandomSource>;

export function createRandomSource(seed: number) {
  const getFraction = createSeededRandom(seed);
  const getInteger = (exclusiveMaximum: number) => Math.floor(getFraction() * exclusiveMaximum);
  return {
    getFraction,
    getInteger,
    selectValue<Value>(values: readonly Value[]): Value {
      const value = values[getInteger(values.length)];
      if (value === undefined) throw new Error('selectValue requires a non-empty array of values.');
      return value;
    },
    shuffle: <Value>(values: readonly Value[]) =>
      values
        .map((value) => ({ value, key: getFraction() }))
        .sort((left, right) => left.key - right.key)
        .map(({ value }) => value),
  };
}
