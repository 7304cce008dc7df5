import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ScreenHeader } from '../Headers';
import { BottomBar, Screen, ScrollBody } from '../Screen';
import { FormPhotoPromptContext, useFormPhotoPrompt } from './PhotosField';

interface EditorLayoutProps {
  title: string;
  isSaving: boolean;
  onSave: () => unknown;
}

/** Needs a FormProvider. Save is busy while picked photos are resized, because the form does not hold them yet. */
export function EditorLayout({ title, isSaving, onSave, children }: PropsWithChildren<EditorLayoutProps>) {
  const { t } = useTranslation();
  const photoPrompt = useFormPhotoPrompt();
  return (
    <Screen>
      <ScreenHeader isModal title={title} />
      <ScrollBody>
        <FormPhotoPromptContext value={photoPrompt}>{children}</FormPhotoPromptContext>
      </ScrollBody>
      <BottomBar>
        <Button label={t('common.save')} isBusy={isSaving || photoPrompt.isPicking} onPress={onSave} />
      </BottomBar>
    </Screen>
  );
}
