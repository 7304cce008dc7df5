import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/Headers';
import { BuildStatePicker } from '../../components/form/BuildStatePicker';
import type { OwnedBuildState, OwnedSet } from '../../domain/item';
import { useRestoreOwnedSet } from '../../hooks/useItemDetails';
import { useSetBuildState } from '../../hooks/useItemEdits';
import { showToast } from '../../store/toastStore';

export function BuildStateSection({
  ownedSet,
  buildState,
}: {
  ownedSet: OwnedSet;
  buildState: OwnedBuildState;
}) {
  const { t } = useTranslation();
  const setBuildState = useSetBuildState();
  const restoreOwnedSet = useRestoreOwnedSet();

  function changeBuildState(nextBuildState: OwnedBuildState) {
    setBuildState.run({ ids: [ownedSet.id], buildState: nextBuildState }, () =>
      showToast({
        message: t('items.detail.stateChanged', { state: t(`common.buildState.${nextBuildState}`) }),
        // Picking the previous state again would keep the built date that this change filled in.
        onUndo: () => restoreOwnedSet.run(ownedSet),
      }),
    );
  }

  return (
    <>
      <SectionHeader title={t('items.state')} />
      <BuildStatePicker value={buildState} onChange={changeBuildState} />
    </>
  );
}
