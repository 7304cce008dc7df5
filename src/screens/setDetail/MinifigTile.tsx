import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { SectionHeader } from '../../components/Headers';
import { TileGrid } from '../../components/detail/TileGrid';
import { ItemImage } from '../../components/items/ItemImage';
import type { CatalogMinifig } from '../../domain/catalog';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

/** A multiple of both 3 and 4 columns. */
const COLLAPSED_TILE_COUNT = 12;

export const useMinifigTileStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  incompleteTile: { borderStyle: 'dashed', borderColor: colors.danger, backgroundColor: colors.background },
  name: { flexGrow: 1, maxWidth: '100%', fontSize: 11, fontWeight: '600' },
}));

export function MinifigTileContent({ minifig }: { minifig: CatalogMinifig }) {
  const styles = useMinifigTileStyles();
  return (
    <>
      <ItemImage kind="minifig" seed={minifig.figNum} imageUrl={minifig.imageUrl} size={56} />
      <AppText variant="captionStrong" isCentered numberOfLines={3} style={styles.name}>
        {minifig.name}
      </AppText>
    </>
  );
}

/** Renders nothing without tiles, and collapses a long grid. */
export function MinifigSection({ tiles, badge }: { tiles: readonly ReactElement[]; badge?: ReactNode }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (tiles.length === 0) return null;
  const visibleTiles = isExpanded ? tiles : tiles.slice(0, COLLAPSED_TILE_COUNT);
  return (
    <>
      <SectionHeader title={t('items.checklist.title')} trailing={badge} />
      <TileGrid>{visibleTiles}</TileGrid>
      {visibleTiles.length < tiles.length && (
        <TextButton
          label={t('items.checklist.showAll', { total: tiles.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
