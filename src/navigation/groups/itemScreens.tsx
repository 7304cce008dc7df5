import { ItemEditorScreen } from '../../screens/itemEditor/ItemEditorScreen';
import { MinifigDetailScreen } from '../../screens/minifig/MinifigDetailScreen';
import { MinifigEditorScreen } from '../../screens/minifig/MinifigEditorScreen';
import { PhotoGalleryScreen } from '../../screens/photos/PhotoGalleryScreen';
import { CatalogSetDetailScreen } from '../../screens/setDetail/CatalogSetDetailScreen';
import { SetDetailScreen } from '../../screens/setDetail/SetDetailScreen';
import type { MinifigFormRequest } from '../../services/items/minifigForm';
import type { SetFormRequest } from '../../services/items/setForm';
import { MODAL_OPTIONS, Stack } from '../navigators';
import type { AddParamList } from './addScreens';

interface ItemDetailParams {
  id: string;
  /** Present when the item was just added from the Add screen, which "Add next" reopens with these params. */
  nextAddParams?: AddParamList['Add'];
}

export type ItemParamList = {
  SetDetail: ItemDetailParams;
  CatalogSetDetail: { setNum: string };
  MinifigDetail: ItemDetailParams;
  ItemEditor: SetFormRequest;
  MinifigEditor: MinifigFormRequest;
  PhotoGallery: { ownerId: string; initialIndex: number };
};

export const itemScreens = (
  <>
    <Stack.Screen name="SetDetail" component={SetDetailScreen} />
    <Stack.Screen name="CatalogSetDetail" component={CatalogSetDetailScreen} />
    <Stack.Screen name="MinifigDetail" component={MinifigDetailScreen} />
    <Stack.Screen name="ItemEditor" component={ItemEditorScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="MinifigEditor" component={MinifigEditorScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="PhotoGallery" component={PhotoGalleryScreen} options={MODAL_OPTIONS} />
  </>
);
