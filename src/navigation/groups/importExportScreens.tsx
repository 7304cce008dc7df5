export type ImportExportParamList = {
  Import: undefined;
  Export: undefined;
};

export const importExportScreens = <></>;
