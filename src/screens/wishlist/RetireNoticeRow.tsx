import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { ItemImage } from '../../components/items/ItemImage';
import { RetirementBadge, useRetirementHint } from '../../components/items/RetirementBadge';
import { rowStyles } from '../../components/rowStyles';
import type { RetireNoticeDetail } from '../../database/retireNoticeRepository';
import { formatSetNumber } from '../../domain/setNumber';
import { useFormatters } from '../../hooks/useSettings';
import { joinDetails } from '../../i18n/descriptions';

export function RetireNoticeRow({ notice, isNew }: { notice: RetireNoticeDetail; isNew: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const hint = useRetirementHint(notice.retireDate);
  const details = joinDetails([
    formatSetNumber(notice.setNum),
    t('wishlist.notices.reportedOn', { date: formatDate(notice.createdAt) }),
  ]);
  return (
    <Touchable
      accessibilityLabel={[isNew && t('wishlist.notices.unseen'), notice.name, hint?.label, details]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('SetDetail', { id: notice.ownedSetId })}
      style={rowStyles.row}
    >
      <ItemImage seed={notice.setNum} imageUrl={notice.imageUrl} size={64} />
      <Column fills gap="xs" align="flex-start">
        <Row justify="space-between" align="flex-start" style={{ alignSelf: 'stretch' }}>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {notice.name}
          </AppText>
          {isNew && <Badge color="accentText" label={t('wishlist.notices.unseen')} />}
        </Row>
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
        <RetirementBadge retireDate={notice.retireDate} />
      </Column>
    </Touchable>
  );
}
