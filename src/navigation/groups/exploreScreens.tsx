export type ExploreParamList = {
  BuildQueue: undefined;
};

export const exploreScreens = <></>;
export const exploreTabs = <></>;
