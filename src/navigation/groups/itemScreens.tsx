/** An absent value defaults to the open collection and the last location. */
interface NewItemDefaults {
  collectionId?: string;
  locationId?: string | null;
  isWish?: boolean;
}

export type ItemParamList = {
  SetDetail: { id: string };
  CatalogSetDetail: { setNum: string };
  MinifigDetail: { id: string };
  ItemEditor:
    | { mode: 'edit'; id: string }
    | ({ mode: 'catalog'; setNum: string } & NewItemDefaults)
    | ({ mode: 'custom'; setNum?: string; name?: string } & NewItemDefaults);
  MinifigEditor: { mode: 'edit'; id: string } | ({ mode: 'new'; figNum?: string } & NewItemDefaults);
};

export const itemScreens = <></>;
