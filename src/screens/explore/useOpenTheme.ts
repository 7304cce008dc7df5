import { StackActions, useNavigation } from '@react-navigation/native';

/** Pushes a new screen, so that Back returns from a sub-theme to its parent. */
export function useOpenTheme(): (themeId: number) => void {
  const navigation = useNavigation();
  return (themeId) => navigation.dispatch(StackActions.push('ThemeDetail', { themeId }));
}
