import { useTranslation } from 'react-i18next';
import type { PhotoReference } from '../../domain/itemFormSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenSystemSettings } from '../../hooks/usePermission';
import type { PhotoSource } from '../../platform/media';
import { pickPhotos } from '../../services/photos/pickPhotos';
import { OptionSheet, type SheetOption } from '../sheets/OptionSheet';
import { useOpenSheet } from '../sheets/SheetHost';

export interface PhotoPrompt {
  /** Asks for a source. After a denied permission, it offers the other source and Settings. */
  promptForPhotos: () => void;
  /** True until the picked photos are resized. */
  isPicking: boolean;
}

export function usePhotoPrompt(onPick: (photos: PhotoReference[]) => void): PhotoPrompt {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const pick = useAsyncAction(pickPhotos, 'items.photos.failed');
  const openSettings = useOpenSystemSettings();

  function createSourceOption(source: PhotoSource): SheetOption {
    return {
      title: t(`items.photos.sources.${source}`),
      icon: source === 'camera' ? 'camera' : 'images',
      onPress: () =>
        pick.run(source, (result) => {
          if (result.status === 'denied') explainDenial(source);
          else if (result.photos.length > 0) onPick(result.photos);
        }),
    };
  }

  function explainDenial(source: PhotoSource) {
    openSheet(
      <OptionSheet
        title={t(`items.photos.denied.${source}`)}
        subtitle={t('items.photos.deniedMessage')}
        options={[
          createSourceOption(source === 'camera' ? 'photoLibrary' : 'camera'),
          { title: t('common.openSettings'), icon: 'cog', onPress: () => openSettings.run() },
        ]}
      />,
    );
  }

  function promptForPhotos() {
    const options = [createSourceOption('camera'), createSourceOption('photoLibrary')];
    openSheet(<OptionSheet title={t('items.photos.add')} options={options} />);
  }

  return { promptForPhotos, isPicking: pick.isPending };
}
