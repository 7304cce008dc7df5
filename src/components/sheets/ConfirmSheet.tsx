import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Sheet } from './Sheet';
import { useSheetControls } from './SheetHost';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheetControls();

  function handleConfirm() {
    closeSheet();
    onConfirm();
  }

  return (
    <Sheet title={title} subtitle={message}>
      <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={handleConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={closeSheet} />
    </Sheet>
  );
}
