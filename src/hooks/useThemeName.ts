import { useThemes } from './useCatalog';

export function useThemeName(themeId: number | null): string | undefined {
  return useThemes().data?.find(({ id }) => id === themeId)?.name;
}
