import { CommonActions, useNavigation, type NavigationState } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { RootParamList } from '../../navigation/types';
import { useDiscardGuard } from '../sheets/useDiscardGuard';

type DetailRouteName = 'SetDetail' | 'MinifigDetail';

/** The screens that lead to an editor and have no further use once the item is saved. */
const TRANSIENT_ROUTE_NAMES: readonly string[] = ['Add', 'CatalogSetDetail'];

/** Replaces the editor, and the transient screens directly below it, with the new item's detail screen. */
function createDetailAction(state: NavigationState, name: DetailRouteName, id: string) {
  const previousRoutes = state.routes.slice(0, -1);
  const keptCount = previousRoutes.findLastIndex((route) => !TRANSIENT_ROUTE_NAMES.includes(route.name)) + 1;
  const addRoute = previousRoutes.slice(keptCount).find((route) => route.name === 'Add');
  const { query, ...nextAddParams } = (addRoute?.params as RootParamList['Add']) ?? {};
  const detailRoute = { name, params: { id, nextAddParams: addRoute && nextAddParams } };
  return CommonActions.reset({
    ...state,
    index: keptCount,
    routes: [...previousRoutes.slice(0, keptCount), detailRoute],
  });
}

/** Asks before unsaved changes are discarded, and returns the function that leaves the editor after a save. */
export function useEditorExit(detailRouteName: DetailRouteName, isNew: boolean, hasChanges: boolean) {
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(hasChanges);
  return (id: string) => {
    allowLeaving();
    Keyboard.dismiss();
    if (!navigation.isFocused()) return;
    if (isNew) navigation.dispatch((state) => createDetailAction(state, detailRouteName, id));
    else navigation.goBack();
  };
}
