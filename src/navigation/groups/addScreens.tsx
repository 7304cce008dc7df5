export type AddParamList = {
  Add:
    | { tab?: 'scan' | 'number' | 'search'; query?: string; locationId?: string | null; isWish?: boolean }
    | undefined;
  BatchScan: { locationId?: string | null } | undefined;
  OwnershipLookup: undefined;
  BarcodePairings: undefined;
};

export const addScreens = <></>;
