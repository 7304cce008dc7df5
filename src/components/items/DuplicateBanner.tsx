import { useTranslation } from 'react-i18next';
import { countCopies, selectListedGroups, type CopyGroup } from '../../domain/ownership';
import { useLocationTree } from '../../hooks/useLocations';
import { useCopyGroups } from '../../hooks/useOwnership';
import { joinDetails } from '../../i18n/descriptions';
import { Banner } from '../Banner';

/** Renders nothing when `groups` is empty. */
export function CopyGroupsBanner({ groups }: { groups: readonly CopyGroup[] }) {
  const { t } = useTranslation();
  const { data: tree } = useLocationTree();
  if (groups.length === 0) return null;

  const listedGroups = selectListedGroups(groups);
  const lines = listedGroups.map(({ collectionName, locationId, copyCount }) => {
    const path = locationId === null ? t('common.unassigned') : tree?.nodesById.get(locationId)?.path;
    return joinDetails([collectionName, path, copyCount > 1 && `×${copyCount}`]);
  });
  const unlistedCount = countCopies(groups) - countCopies(listedGroups);
  if (unlistedCount > 0) lines.push(t('add.duplicate.more', { count: unlistedCount }));

  return (
    <Banner
      icon="clone"
      title={t('add.duplicate.title', { count: countCopies(groups) })}
      message={lines.join('\n')}
    />
  );
}

/** Names the collections and locations that hold the set. Renders nothing when the set is not owned. */
export function DuplicateBanner({ setNum }: { setNum: string }) {
  const { data: groups = [] } = useCopyGroups('set', setNum);
  return <CopyGroupsBanner groups={groups} />;
}
