import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/Headers';
import { ItemQueryView } from '../../components/detail/ItemQueryView';
import { AmountFields } from '../../components/form/AmountFields';
import { EditorLayout } from '../../components/form/EditorLayout';
import { ConditionField, NotesField, PlacementFields } from '../../components/form/ItemFields';
import { PhotosField } from '../../components/form/PhotosField';
import { useEditorExit } from '../../components/form/useEditorExit';
import { minifigFormSchema, type MinifigFormOutput } from '../../domain/itemFormSchemas';
import { useCollectionName } from '../../hooks/useCollectionName';
import { useMinifigDraft, useSaveMinifigForm } from '../../hooks/useItemForms';
import type { ScreenProps } from '../../navigation/types';
import type { MinifigDraft } from '../../services/items/minifigForm';
import { showToast } from '../../store/toastStore';
import { MinifigIdentityFields } from './MinifigIdentityFields';

function MinifigForm({ draft }: { draft: MinifigDraft }) {
  const { isNew } = draft;
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(minifigFormSchema), defaultValues: draft.initialValues });
  const collectionName = useCollectionName(useWatch({ control: form.control, name: 'collectionId' }));
  const saveForm = useSaveMinifigForm();
  const exitEditor = useEditorExit('MinifigDetail', isNew, form.formState.isDirty);

  function saveMinifig(output: MinifigFormOutput) {
    saveForm.run({ draft, output }, (id) => {
      showToast({
        message: t(isNew ? 'items.editor.added' : 'items.editor.saved', { name: collectionName }),
      });
      exitEditor(id);
    });
  }

  return (
    <FormProvider {...form}>
      <EditorLayout
        title={t(isNew ? 'items.minifig.add' : 'items.minifig.edit')}
        isSaving={saveForm.isPending}
        onSave={form.handleSubmit(saveMinifig)}
      >
        <MinifigIdentityFields />
        <PlacementFields />
        <SectionHeader title={t('items.minifig.condition')} />
        <ConditionField />
        <PhotosField />
        <SectionHeader title={t('items.editor.purchase')} />
        <AmountFields />
        <NotesField />
      </EditorLayout>
    </FormProvider>
  );
}

export function MinifigEditorScreen({ route }: ScreenProps<'MinifigEditor'>) {
  return (
    <ItemQueryView isFrozen query={useMinifigDraft(route.params)}>
      {(draft) => <MinifigForm draft={draft} />}
    </ItemQueryView>
  );
}
