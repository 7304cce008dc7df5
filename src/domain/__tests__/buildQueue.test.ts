import { createSeededRandom } from '../../../dev/fakes/createSeededRandom';
import { selectRandomId } from '../buildQueue';

/** The chi-squared statistic with 19 degrees of freedom exceeds this with a probability of 0.001. */
const CHI_SQUARED_THRESHOLD = 43.82;

function selectSequence(ids: readonly string[], length: number): (string | null)[] {
  const getRandomNumber = createSeededRandom(7);
  let previousId: string | null = null;
  return Array.from({ length }, () => (previousId = selectRandomId(ids, previousId, getRandomNumber)));
}

it('selects nothing from an empty queue', () => {
  expect(selectRandomId([], 'a', () => 0)).toBeNull();
});

it('repeats the only set of a queue', () => {
  expect(selectSequence(['a'], 3)).toEqual(['a', 'a', 'a']);
});

it('alternates between two sets', () => {
  expect(selectSequence(['a', 'b'], 6).join('')).toMatch(/^(ababab|bababa)$/);
});

it('can select the first and the last set when the previous one left the queue', () => {
  const selectAt = (randomNumber: number) => selectRandomId(['a', 'b', 'c'], 'd', () => randomNumber);

  expect([selectAt(0), selectAt(1 - Number.EPSILON)]).toEqual(['a', 'c']);
});

it('selects uniformly among the sets other than the previous one', () => {
  const sequence = selectSequence(['a', 'b', 'c', 'd', 'e'], 20_001);

  const transitionCounts = new Map<string, number>();
  for (let index = 1; index < sequence.length; index += 1) {
    const transition = `${sequence[index - 1]}${sequence[index]}`;
    transitionCounts.set(transition, (transitionCounts.get(transition) ?? 0) + 1);
  }
  const expectedCount = 1_000;
  const chiSquared = [...transitionCounts.values()].reduce(
    (total, count) => total + (count - expectedCount) ** 2 / expectedCount,
    0,
  );
  expect(transitionCounts.size).toBe(20);
  expect([...transitionCounts.keys()].filter(([from, to]) => from === to)).toEqual([]);
  expect(chiSquared).toBeLessThan(CHI_SQUARED_THRESHOLD);
});
