import { useTranslation } from 'react-i18next';
import type { BuildState } from '../../domain/item';
import type { ColorName } from '../../theme/palettes';
import { Badge } from '../Badge';
import type { IconName } from '../Icon';

export const BUILD_STATE_APPEARANCE: Record<BuildState, { icon: IconName; color: ColorName }> = {
  sealed: { icon: 'box', color: 'info' },
  built: { icon: 'check', color: 'success' },
  disassembled: { icon: 'cubes', color: 'warning' },
  storage: { icon: 'archive', color: 'textMuted' },
  wanted: { icon: 'heart', color: 'danger' },
};

export function BuildStateBadge({ buildState, isCompact }: { buildState: BuildState; isCompact?: boolean }) {
  const { t } = useTranslation();
  return (
    <Badge
      {...BUILD_STATE_APPEARANCE[buildState]}
      label={isCompact ? undefined : t(`common.buildState.${buildState}`)}
    />
  );
}
