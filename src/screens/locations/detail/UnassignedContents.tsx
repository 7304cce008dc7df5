import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenHeader } from '../../../components/Headers';
import { countItems } from '../../../domain/locationTree';
import { useItemSelection } from '../../../hooks/useItemSelection';
import { useLocationTree } from '../../../hooks/useLocations';
import { LocationItems } from './LocationItems';
import { LocationTotals } from './LocationTotals';

export function UnassignedContents() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selection = useItemSelection();
  const { data: tree } = useLocationTree();
  const hasItems = !!tree && countItems(tree.unassignedCounts) > 0;
  return (
    <>
      <ScreenHeader />
      <LocationItems
        locationId={null}
        selection={selection}
        sectionTitle={hasItems ? t('locations.unassigned.items') : null}
        emptyState={
          <EmptyState icon="check" iconColor="success" title={t('locations.unassigned.emptyTitle')}>
            <Button variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      >
        <AppText role="heading" variant="title">
          {t('common.unassigned')}
        </AppText>
        {hasItems && (
          <>
            <LocationTotals locationId={null} />
            <Banner
              icon="barcode"
              title={t('locations.unassigned.hintTitle')}
              message={t('locations.unassigned.hintMessage')}
              onPress={() => navigation.navigate('BatchScan')}
            />
          </>
        )}
      </LocationItems>
    </>
  );
}
