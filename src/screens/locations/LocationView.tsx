import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { QueryView } from '../../components/QueryView';
import type { LocationNode, LocationTree } from '../../domain/locationTree';
import { useLocationTree } from '../../hooks/useLocations';

interface LocationViewProps {
  locationId: string;
  children: (node: LocationNode, tree: LocationTree) => ReactNode;
}

/** Renders a screen's content for a location, or else its loading, error or deleted state under a header. */
export function LocationView({ locationId, children }: LocationViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const treeQuery = useLocationTree();
  const node = treeQuery.data?.nodesById.get(locationId);
  if (treeQuery.isSuccess && node) return children(node, treeQuery.data);
  return (
    <>
      <ScreenHeader />
      <QueryView query={treeQuery}>
        {() => (
          <EmptyState icon="map-marker-alt" title={t('locations.deletedTitle')}>
            <Button variant="secondary" label={t('common.close')} onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </QueryView>
    </>
  );
}
