import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Stack';
import { CopyGroupsBanner } from '../../components/items/DuplicateBanner';
import { RetirementBadge } from '../../components/items/RetirementBadge';
import { SetMatchCard } from '../../components/scanner/SetMatchCard';
import { getRetailPrice, type CatalogSet } from '../../domain/catalog';
import type { SetMatch } from '../../domain/scanResult';
import { useExchangeRates } from '../../hooks/useCatalog';
import { useCopyGroups, useWishes } from '../../hooks/useOwnership';
import { useFormatters, useSetting } from '../../hooks/useSettings';
import { joinDetails } from '../../i18n/descriptions';

function RetailFacts({ catalogSet }: { catalogSet: CatalogSet }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const currency = useSetting('currency');
  const { data: rates } = useExchangeRates();
  const price = rates && getRetailPrice(catalogSet.retailPriceCents, currency, rates);
  return (
    <Row wraps justify="space-between">
      <Row align="baseline">
        <AppText variant="label" color="textMuted">
          {t('add.shop.retailPrice')}
        </AppText>
        <AppText variant="bodyStrong">{price ? formatAmount(price) : t('add.shop.noPrice')}</AppText>
      </Row>
      <RetirementBadge retireDate={catalogSet.retireDate} />
    </Row>
  );
}

/** Says who owns the set and who wishes for it. The children are the actions. */
export function SetOwnershipResult({ match, children }: PropsWithChildren<{ match: SetMatch }>) {
  const { t } = useTranslation();
  const groupsQuery = useCopyGroups('set', match.setNum);
  const { data: wishes = [] } = useWishes(match.setNum);
  const wishLines = wishes.map(({ collectionName, isReserved }) =>
    joinDetails([collectionName, isReserved && t('add.shop.reserved')]),
  );
  return (
    <QueryView query={groupsQuery}>
      {(groups) => (
        <>
          <CopyGroupsBanner groups={groups} />
          {groups.length === 0 && (
            <Banner
              icon="star"
              color="info"
              title={t('add.shop.notOwned')}
              message={t('add.shop.notOwnedMessage')}
            />
          )}
          {wishes.length > 0 && (
            <Banner
              icon="heart"
              color="success"
              title={t('add.shop.wished')}
              message={wishLines.join('\n')}
            />
          )}
          <SetMatchCard match={match}>
            {match.catalogSet && <RetailFacts catalogSet={match.catalogSet} />}
            {children}
          </SetMatchCard>
        </>
      )}
    </QueryView>
  );
}
