import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GroupedRow } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollBody } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import type { RetireNoticeDetail } from '../../database/retireNoticeRepository';
import { useMarkNoticesSeen, useRetireNotices } from '../../hooks/useRetireNotices';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { NoticePermissionBanner } from './NoticePermissionBanner';
import { RetireNoticeRow } from './RetireNoticeRow';

/** Marks the notices as seen at once, and labels them as new until the screen closes. */
function NoticeList({ notices }: { notices: readonly RetireNoticeDetail[] }) {
  const { t } = useTranslation();
  const markNoticesSeen = useMarkNoticesSeen();
  const [previouslySeenIds] = useState(
    () => new Set(notices.filter(({ isSeen }) => isSeen).map(({ id }) => id)),
  );
  const hasUnseenNotice = notices.some(({ isSeen }) => !isSeen);
  const markSeen = useEffectEvent(() => markNoticesSeen.run());

  useEffect(() => {
    if (hasUnseenNotice) markSeen();
  }, [hasUnseenNotice]);

  return (
    <ScreenList
      data={notices}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === notices.length - 1}>
          <RetireNoticeRow notice={item} isNew={!previouslySeenIds.has(item.id)} />
        </GroupedRow>
      )}
      ListFooterComponent={
        <AppText variant="label" color="textMuted" isCentered style={{ padding: spacing.lg }}>
          {t('wishlist.notices.explanation')}
        </AppText>
      }
    />
  );
}

export function RetireNoticesScreen({ navigation }: ScreenProps<'RetireNotices'>) {
  const { t } = useTranslation();
  const query = useRetireNotices();

  const emptyState = (
    <ScrollBody>
      <EmptyState
        icon="bell"
        title={t('wishlist.notices.emptyTitle')}
        message={t('wishlist.notices.emptyMessage')}
      >
        <Button
          variant="secondary"
          label={t('wishlist.notices.backToWishlist')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Wishlist' })}
        />
      </EmptyState>
    </ScrollBody>
  );

  return (
    <Screen>
      <ScreenHeader title={t('wishlist.notices.title')} />
      <NoticePermissionBanner />
      <QueryView query={query}>
        {(notices) => (notices.length > 0 ? <NoticeList notices={notices} /> : emptyState)}
      </QueryView>
    </Screen>
  );
}
