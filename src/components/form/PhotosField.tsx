import { createContext, useContext } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { ItemFormValues } from '../../domain/itemFormSchemas';
import { useCachedPhotoCleanup } from '../../hooks/usePhotos';
import { PhotoSection } from '../photos/PhotoSection';
import { usePhotoPrompt, type PhotoPrompt } from '../photos/usePhotoPrompt';

export const FormPhotoPromptContext = createContext<PhotoPrompt | null>(null);

/** Returns a prompt that appends the picked photos to the enclosing item form. */
export function useFormPhotoPrompt(): PhotoPrompt {
  const { getValues, setValue } = useFormContext<ItemFormValues>();
  const registerCachedPhotos = useCachedPhotoCleanup();
  return usePhotoPrompt((photos) => {
    registerCachedPhotos(photos);
    setValue('photos', [...getValues('photos'), ...photos], { shouldDirty: true });
  });
}

export function PhotosField() {
  const { field } = useController<ItemFormValues, 'photos'>({ name: 'photos' });
  const prompt = useContext(FormPhotoPromptContext);
  if (!prompt) throw new Error('PhotosField requires an EditorLayout.');
  return (
    <PhotoSection
      photos={field.value}
      prompt={prompt}
      pressAction="remove"
      onPress={(photo) => field.onChange(field.value.filter(({ id }) => id !== photo.id))}
    />
  );
}
