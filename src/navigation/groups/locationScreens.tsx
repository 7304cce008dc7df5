export type LocationParamList = {
  /** A null ID shows the unassigned items. */
  LocationDetail: { locationId: string | null };
};

export const locationScreens = <></>;
export const locationTabs = <></>;
