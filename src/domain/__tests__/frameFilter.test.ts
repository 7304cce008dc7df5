import { createFrameFilter, RESCAN_DELAY_MS } from '../frameFilter';

const FRAME_TIMES = Array.from({ length: 300 }, (_, index) => index * 33);

test('two codes that stay in the frame are reported once each', () => {
  const filter = createFrameFilter();

  const reportedCodes = FRAME_TIMES.flatMap((time) =>
    ['A', 'B'].filter((code) => filter.acceptFrame(code, time, false)),
  );

  expect(reportedCodes).toEqual(['A', 'B']);
});

test('a code that left the frame is reported again', () => {
  const filter = createFrameFilter();
  filter.acceptFrame('A', 0, false);

  expect(filter.acceptFrame('A', RESCAN_DELAY_MS, false)).toBe(true);
});

test('a code that stays in the frame through a pause is not reported again', () => {
  const filter = createFrameFilter();
  filter.acceptFrame('A', 0, false);
  for (const time of FRAME_TIMES) filter.acceptFrame('A', time, true);

  expect(filter.acceptFrame('A', 10_000, false)).toBe(false);
});

test('a code that appears during a pause is reported after it', () => {
  const filter = createFrameFilter();

  expect([filter.acceptFrame('A', 0, true), filter.acceptFrame('A', 33, false)]).toEqual([false, true]);
});

test('a code that is still in the frame when the camera restarts is not reported again', () => {
  const filter = createFrameFilter();
  filter.acceptFrame('A', 0, false);

  filter.restartDelays(60_000);

  expect(filter.acceptFrame('A', 60_500, false)).toBe(false);
});

test('a clock that was set back does not suppress a code', () => {
  const filter = createFrameFilter();
  filter.acceptFrame('A', 3_600_000, false);

  expect(filter.acceptFrame('A', 0, false)).toBe(true);
});
