import { StackActions, useNavigation } from '@react-navigation/native';
import type { ItemSummary } from '../../domain/itemList';

/** Returns a function that opens the detail screen of a set or a loose minifigure. */
export function useOpenItem(): (item: Pick<ItemSummary, 'id' | 'kind'>) => void {
  const navigation = useNavigation();
  return ({ id, kind }) =>
    navigation.dispatch(StackActions.push(kind === 'set' ? 'SetDetail' : 'MinifigDetail', { id }));
}
