import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { IconTile } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { isMilestoneReached, selectNextMilestone, type Milestone } from '../../domain/stats';
import { spacing } from '../../theme/tokens';

function describeTarget(t: TFunction, { unit, target }: Milestone): string {
  return t(unit === 'sets' ? 'common.setCount' : 'common.pieceCount', { count: target });
}

export function NextMilestoneCard({ milestones }: { milestones: readonly Milestone[] }) {
  const { t } = useTranslation();
  const nextMilestone = selectNextMilestone(milestones);
  const title = nextMilestone
    ? t('stats.milestones.next', { target: describeTarget(t, nextMilestone) })
    : t('stats.milestones.allReached');
  return (
    <Card style={styles.nextCard}>
      <IconTile name="trophy" />
      <Column fills gap="sm">
        <Row justify="space-between" gap="xs" wraps>
          <AppText variant="bodyStrong">{title}</AppText>
          {nextMilestone && (
            <AppText variant="caption" color="textMuted">
              {t('stats.milestones.remaining', { count: nextMilestone.target - nextMilestone.current })}
            </AppText>
          )}
        </Row>
        <ProgressBar
          fraction={nextMilestone ? nextMilestone.current / nextMilestone.target : 1}
          accessibilityLabel={title}
        />
      </Column>
    </Card>
  );
}

export function MilestoneGrid({ milestones }: { milestones: readonly Milestone[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('stats.milestones.title')} />
      <Card style={styles.grid}>
        {milestones.map((milestone) => {
          const target = describeTarget(t, milestone);
          const isReached = isMilestoneReached(milestone);
          const reachedIcon = milestone.unit === 'sets' ? 'trophy' : 'medal';
          return (
            <Column
              key={target}
              accessible
              accessibilityLabel={t(isReached ? 'stats.milestones.reached' : 'stats.milestones.notReached', {
                target,
              })}
              gap="xs"
              align="center"
              style={styles.milestone}
            >
              <IconTile
                size={44}
                name={isReached ? reachedIcon : 'lock'}
                color={isReached ? 'accentText' : 'textMuted'}
              />
              <AppText
                variant={isReached ? 'captionStrong' : 'caption'}
                color={isReached ? 'text' : 'textMuted'}
                isCentered
              >
                {target}
              </AppText>
            </Column>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  nextCard: { flexDirection: 'row', alignItems: 'center' },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 0,
    rowGap: spacing.lg,
  },
  milestone: { width: '25%' },
});
