import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { SetMatch } from '../../domain/scanResult';
import type { RootParamList } from '../../navigation/types';
import type { NewItemDefaults } from '../../services/items/itemForm';

/** Returns the functions that open an editor for a new item, with `options` passed on. */
export function useEditorNavigation(options: NewItemDefaults = {}) {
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
    openMinifig(fields: { figNum?: string; name?: string }) {
      Keyboard.dismiss();
      navigation.navigate('MinifigEditor', { mode: 'new', ...fields, ...options });
    },
  };
}
