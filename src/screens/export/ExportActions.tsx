import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { BottomBar } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { useDeliverExport } from '../../hooks/useExport';
import type { ExportDestination, ExportRequest } from '../../services/export/exportService';
import { showToast } from '../../store/toastStore';

export function ExportActions({ request, isDisabled }: { request: ExportRequest; isDisabled: boolean }) {
  const { t } = useTranslation();
  const deliverExport = useDeliverExport();
  const [lastDestination, setLastDestination] = useState<ExportDestination | null>(null);
  const isWantList = request.format === 'wantList';

  const getButtonProps = (destination: ExportDestination) => ({
    isDisabled,
    isBusy: deliverExport.isPending && destination === lastDestination,
    onPress: () => {
      setLastDestination(destination);
      deliverExport.run({ ...request, destination }, (outcome) => {
        if (outcome === 'saved' || outcome === 'copied')
          showToast({ message: t(`importExport.export.${outcome}`) });
      });
    },
  });

  return (
    <BottomBar>
      {isWantList && (
        <Button icon="copy" label={t('importExport.export.copy')} {...getButtonProps('clipboard')} />
      )}
      <Row wraps>
        <Button
          fills
          variant={isWantList ? 'secondary' : 'primary'}
          icon="download"
          label={t('importExport.export.save')}
          {...getButtonProps('directory')}
        />
        <Button
          fills
          variant="secondary"
          icon="share-alt"
          label={t('common.share')}
          {...getButtonProps('share')}
        />
      </Row>
    </BottomBar>
  );
}
