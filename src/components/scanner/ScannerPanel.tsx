import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSystemSettings, usePermission } from '../../hooks/usePermission';
import { DarkThemeScope } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile, type IconName } from '../Icon';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

interface CameraUnavailableCardProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  isCompact?: boolean;
}

function CameraUnavailableCard({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  isCompact,
}: CameraUnavailableCardProps) {
  if (isCompact) return <Banner icon={icon} title={title} message={actionLabel} onPress={onAction} />;
  return (
    <Card style={{ alignItems: 'center', justifyContent: 'center', minHeight: 300 }}>
      <IconTile name={icon} size={64} />
      <AppText role="heading" variant="section" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      <Button label={actionLabel} onPress={onAction} />
    </Card>
  );
}

/** The app's one scanner. It asks for the camera permission when it mounts. */
export function ScannerPanel(props: Pick<ViewfinderProps, 'onCode' | 'hint' | 'isCompact'>) {
  const { t } = useTranslation();
  const permissionStatus = usePermission('camera');
  const openSettings = useOpenSystemSettings();
  const [hasCameraError, setHasCameraError] = useState(false);

  if (permissionStatus === 'denied') {
    return (
      <CameraUnavailableCard
        icon="camera"
        title={t('add.scanner.deniedTitle')}
        message={t('add.scanner.deniedMessage')}
        actionLabel={t('common.openSettings')}
        onAction={() => openSettings.run()}
        isCompact={props.isCompact}
      />
    );
  }
  if (hasCameraError) {
    return (
      <CameraUnavailableCard
        icon="video-slash"
        title={t('add.scanner.errorTitle')}
        message={t('add.scanner.errorMessage')}
        actionLabel={t('common.retry')}
        onAction={() => setHasCameraError(false)}
        isCompact={props.isCompact}
      />
    );
  }
  return (
    <DarkThemeScope>
      <Viewfinder
        {...props}
        hasPermission={permissionStatus === 'granted'}
        onCameraError={() => setHasCameraError(true)}
      />
    </DarkThemeScope>
  );
}
