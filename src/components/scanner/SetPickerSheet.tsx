import { useTranslation } from 'react-i18next';
import type { SetMatch } from '../../domain/scanResult';
import { joinDetails } from '../../i18n/descriptions';
import { ItemImage } from '../items/ItemImage';
import { OptionSheet } from '../sheets/OptionSheet';

interface SetPickerSheetProps {
  sets: readonly SetMatch[];
  reason: 'variants' | 'sharedBarcode';
  onSelect: (match: SetMatch) => void;
}

export function SetPickerSheet({ sets, reason, onSelect }: SetPickerSheetProps) {
  const { t } = useTranslation();
  const options = sets.map((match) => ({
    title: match.name,
    isTitleStrong: true,
    // The suffix stays, because it is what tells variants apart.
    subtitle: joinDetails([
      match.setNum,
      match.year,
      match.numParts && t('common.pieceCount', { count: match.numParts }),
    ]),
    leading: <ItemImage seed={match.setNum} imageUrl={match.imageUrl} size={56} />,
    onPress: () => onSelect(match),
  }));
  return (
    <OptionSheet title={t('add.picker.setTitle')} subtitle={t(`add.picker.${reason}`)} options={options} />
  );
}
