import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getBuildQueueTotals } from '../database/buildQueueRepository';
import { selectRandomSet } from '../services/explore/selectRandomSet';
import { useAppContext } from './useAppContext';
import { useUserDataQuery } from './useDatabase';

const SHUFFLE_FRAME_COUNT = 6;
const SHUFFLE_FRAME_MS = 110;

export function useBuildQueueTotals(collectionId?: string) {
  return useUserDataQuery(
    ['buildQueueTotals', collectionId],
    ({ database }) => getBuildQueueTotals(database, collectionId),
    { keepsPreviousData: true },
  );
}

/** Counts the frames of the shuffle animation down to 0, with haptic feedback for each. */
function useShuffleCountdown() {
  const { haptics } = useAppContext();
  const frameCount = useReducedMotion() ? 0 : SHUFFLE_FRAME_COUNT;
  const [remainingFrameCount, setRemainingFrameCount] = useState(frameCount);

  useEffect(() => {
    if (remainingFrameCount === 0) return;
    haptics.playFeedback('selection');
    const timeout = setTimeout(() => setRemainingFrameCount(remainingFrameCount - 1), SHUFFLE_FRAME_MS);
    return () => clearTimeout(timeout);
  }, [haptics, remainingFrameCount]);

  return { remainingFrameCount, restartCountdown: () => setRemainingFrameCount(frameCount) };
}

/** Selects a set on mount and on each `selectAgain`. `item` is undefined until the shuffle animation ends. */
export function useRandomSet(collectionId: string | undefined) {
  const context = useAppContext();
  const { remainingFrameCount, restartCountdown } = useShuffleCountdown();
  // The key is unique and the result static, so that only `selectAgain` replaces the selected set.
  const query = useQuery({
    queryKey: ['randomSet', useId()],
    queryFn: () => selectRandomSet(context, collectionId),
    staleTime: 'static',
    gcTime: 0,
  });
  const item = remainingFrameCount > 0 || query.isFetching ? undefined : query.data;
  const isRevealed = !!item;

  useEffect(() => {
    if (isRevealed) context.haptics.playFeedback('success');
  }, [context, isRevealed, query.dataUpdatedAt]);

  function selectAgain() {
    restartCountdown();
    void query.refetch({ cancelRefetch: false });
  }

  return { item, remainingFrameCount, isError: query.isError, selectAgain };
}
