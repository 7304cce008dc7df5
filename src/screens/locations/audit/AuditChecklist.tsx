import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { GroupedRow } from '../../../components/Card';
import { SectionHeader } from '../../../components/Headers';
import { ProgressBar } from '../../../components/ProgressBar';
import { BottomBar } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { Column } from '../../../components/Stack';
import { ItemRow } from '../../../components/items/ItemRow';
import type { ItemSummary } from '../../../domain/itemList';
import type { LocationNode } from '../../../domain/locationTree';
import type { LocationAudit } from '../../../hooks/useLocationAudit';
import { joinDetails } from '../../../i18n/descriptions';
import { spacing } from '../../../theme/tokens';
import { getItemCaption } from '../getItemCaption';
import { AuditScanner } from './AuditScanner';

interface AuditChecklistProps {
  node: LocationNode;
  audit: LocationAudit;
  expectedItems: readonly ItemSummary[];
  onFinish: () => void;
}

export function AuditChecklist({ node, audit, expectedItems, onFinish }: AuditChecklistProps) {
  const { t } = useTranslation();
  const { foundCount, missingItems, misplacedItems, unownedItems } = audit.report;
  const missingIds = new Set(missingItems.map(({ id }) => id));
  const expectedCount = expectedItems.length;
  const unexpectedCount = misplacedItems.length + unownedItems.length;
  const progress = joinDetails([
    expectedCount > 0 && t('locations.audit.progress', { foundCount, expectedCount }),
    unexpectedCount > 0 && t('locations.audit.unexpected', { count: unexpectedCount }),
  ]);

  return (
    <>
      <ScreenList
        data={expectedItems}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === expectedCount - 1}>
            <ItemRow
              // The check mark of the built badge would read as "found".
              item={{ ...item, buildState: null }}
              {...getItemCaption(item, node.id)}
              isSelected={!missingIds.has(item.id)}
              onPress={audit.toggleItem}
            />
          </GroupedRow>
        )}
        ListHeaderComponent={
          <Column style={{ paddingBottom: spacing.md }}>
            <AuditScanner audit={audit} />
            <SectionHeader
              title={t('locations.audit.expected')}
              action={
                missingIds.size > 0
                  ? { label: t('locations.audit.markAllSeen'), onPress: audit.markAllSeen }
                  : undefined
              }
            />
          </Column>
        }
        ListEmptyComponent={<AppText color="textMuted">{t('locations.audit.nothingExpected')}</AppText>}
      />
      <BottomBar>
        {progress !== '' && <AppText variant="labelStrong">{progress}</AppText>}
        {expectedCount > 0 && (
          <ProgressBar fraction={foundCount / expectedCount} accessibilityLabel={progress} />
        )}
        <Button label={t('locations.audit.finish')} onPress={onFinish} style={{ marginTop: spacing.xs }} />
      </BottomBar>
    </>
  );
}
