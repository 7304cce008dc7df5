export type StatsParamList = {
  /** A null ID shares all collections. */
  ShareCollection: { collectionId: string | null };
  ShareSet: { id: string };
};

export const statsScreens = <></>;
export const statsTabs = <></>;
