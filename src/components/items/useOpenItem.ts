import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ItemSummary } from '../../domain/itemList';

/** Returns a stable function that opens the detail screen of a set or a loose minifigure. */
export function useOpenItem(): (item: Pick<ItemSummary, 'id' | 'kind'>) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ id, kind }) =>
      navigation.dispatch(StackActions.push(kind === 'set' ? 'SetDetail' : 'MinifigDetail', { id })),
    [navigation],
  );
}
