import { Screen } from '../../../components/Screen';
import type { RootParamList } from '../../../navigation/types';
import { LocationView } from '../LocationView';
import { LocationContents } from './LocationContents';
import { UnassignedContents } from './UnassignedContents';

/** Two navigators register this screen, so its props name neither of them. */
export function LocationDetailScreen({ route }: { route: { params: RootParamList['LocationDetail'] } }) {
  const { locationId } = route.params;
  return (
    <Screen>
      {locationId === null ? (
        <UnassignedContents />
      ) : (
        <LocationView locationId={locationId}>
          {(node, tree) => <LocationContents node={node} tree={tree} />}
        </LocationView>
      )}
    </Screen>
  );
}
