import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { SetMatch } from '../../domain/scanResult';
import type { RootParamList } from '../../navigation/types';

export interface NewItemOptions {
  collectionId?: string;
  locationId?: string | null;
  isWish?: boolean;
}

/** Returns the functions that open an editor for a new item, with `options` passed on. */
export function useEditorNavigation(options: NewItemOptions = {}) {
  const navigation = useNavigation();

  function openItemEditor(params: RootParamList['ItemEditor']) {
    Keyboard.dismiss();
    navigation.navigate('ItemEditor', { ...params, ...options });
  }

  function openCatalogSet(setNum: string) {
    openItemEditor({ mode: 'catalog', setNum });
  }

  function openCustomSet(fields: { setNum?: string; name?: string } = {}) {
    openItemEditor({ mode: 'custom', ...fields });
  }

  return {
    openCatalogSet,
    openCustomSet,
    openSetMatch: ({ setNum, name, catalogSet }: SetMatch) =>
      catalogSet ? openCatalogSet(setNum) : openCustomSet({ setNum, name }),
    openMinifig(figNum?: string) {
      Keyboard.dismiss();
      navigation.navigate('MinifigEditor', { mode: 'new', figNum, ...options });
    },
  };
}
