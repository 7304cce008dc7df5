import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button, TextButton } from '../../../components/Button';
import { GroupedRow } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SectionHeader } from '../../../components/Headers';
import { ListRow } from '../../../components/ListRow';
import { BottomBar, ScrollBody } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { ItemImage } from '../../../components/items/ItemImage';
import type { LocationNode } from '../../../domain/locationTree';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import type { LocationAudit } from '../../../hooks/useLocationAudit';
import { spacing } from '../../../theme/tokens';
import { useAuditFindings, type Finding, type FindingGroup } from './useAuditFindings';

function FindingRow({ group, finding }: { group: FindingGroup; finding: Finding }) {
  const { findings, title, hint, fixAll } = group;
  const { name, details, image, fix, onPress } = finding;
  const isNarrow = useIsNarrowScreen();
  const isFirst = finding === findings[0];
  return (
    <>
      {isFirst && (
        <View style={styles.groupHeader}>
          <SectionHeader title={title} action={findings.length > 1 ? fixAll : undefined} />
          {!!hint && (
            <AppText variant="label" color="textMuted">
              {hint}
            </AppText>
          )}
        </View>
      )}
      <GroupedRow isFirst={isFirst} isLast={finding === findings.at(-1)}>
        <ListRow
          isTitleStrong
          leading={!isNarrow && <ItemImage {...image} size={48} />}
          title={name}
          subtitle={details}
          onPress={onPress}
          action={<TextButton {...fix} accessibilityLabel={`${fix.label}: ${name}`} />}
        />
      </GroupedRow>
    </>
  );
}

interface AuditResultsProps {
  node: LocationNode;
  audit: LocationAudit;
  onResume: () => void;
}

export function AuditResults({ node, audit, onResume }: AuditResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useAuditFindings(node, audit);
  const rows = groups.flatMap((group) => group.findings.map((finding) => ({ group, finding })));
  const { foundCount, missingItems } = audit.report;
  const expectedCount = foundCount + missingItems.length;
  const progress =
    expectedCount > 0 ? t('locations.audit.progress', { foundCount, expectedCount }) : undefined;

  return (
    <>
      {rows.length === 0 ? (
        <ScrollBody>
          <EmptyState
            icon="check"
            iconColor="success"
            title={t('locations.audit.noDifferences')}
            message={progress}
          />
        </ScrollBody>
      ) : (
        <ScreenList
          data={rows}
          keyExtractor={({ finding }) => finding.key}
          renderItem={({ item }) => <FindingRow {...item} />}
          ListHeaderComponent={
            <Banner
              icon="clipboard-check"
              title={t('locations.audit.differences', { count: rows.length })}
              message={progress}
            />
          }
        />
      )}
      {/* The second tap of a double tap on the checklist's button hits the lower one, so that one discards nothing. */}
      <BottomBar>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        <TextButton label={t('locations.audit.resume')} onPress={onResume} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  groupHeader: { gap: spacing.xs, paddingVertical: spacing.md },
});
