import { ExportScreen } from '../../screens/export/ExportScreen';
import { ImportScreen } from '../../screens/import/ImportScreen';
import { Stack } from '../navigators';

export type ImportExportParamList = {
  Import: undefined;
  Export: undefined;
};

export const importExportScreens = (
  <>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
  </>
);
