import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import type { AppContext } from '../services/AppContext';
import { showToast } from '../store/toastStore';
import { useAsyncAction } from './useAsyncAction';

export type TextFactory = (context: AppContext) => string | Promise<string>;

/** `sharePicture` captures the view that holds `pictureRef` and opens the system's share sheet. */
export function useSharePicture() {
  const pictureRef = useRef<View>(null);
  const sharePicture = useAsyncAction(async ({ viewCapture, sharing }) =>
    sharing.shareFile(await viewCapture.captureView(pictureRef), 'image/png'),
  );
  return { pictureRef, sharePicture };
}

export function useShareText(createText: TextFactory) {
  const { t } = useTranslation();
  const shareText = useAsyncAction(async (context) => context.sharing.shareText(await createText(context)));
  const copyText = useAsyncAction(async (context) => {
    await context.sharing.copyText(await createText(context));
    showToast({ message: t('sharing.copied') });
  });
  return { shareText, copyText };
}
