import { AboutScreen } from '../../screens/settings/AboutScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { Stack } from '../navigators';

export type SettingsParamList = {
  Settings: undefined;
  About: undefined;
};

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
