import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/Card';
import { Column } from '../../components/Stack';
import type { UserDataCounts } from '../../domain/backupFormat';
import { useFormatters } from '../../hooks/useSettings';
import { spacing } from '../../theme/tokens';

const COUNT_NAMES = [
  'setCount',
  'minifigCount',
  'wishlistSetCount',
  'collectionCount',
  'locationCount',
  'photoCount',
] as const;

export function UserDataSummary({ counts }: { counts: UserDataCounts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <HeroCard style={styles.grid}>
      {COUNT_NAMES.map((name) => (
        <Column key={name} accessible gap="none" align="center" style={styles.cell}>
          <AppText variant="heading">{formatNumber(counts[name])}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(`backup.counts.${name}`)}
          </AppText>
        </Column>
      ))}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  cell: { flexGrow: 1, flexBasis: '30%' },
});
