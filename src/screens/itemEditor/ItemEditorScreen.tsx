import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ItemQueryView } from '../../components/detail/ItemQueryView';
import { EditorLayout } from '../../components/form/EditorLayout';
import { NotesField, PlacementFields } from '../../components/form/ItemFields';
import { PhotosField } from '../../components/form/PhotosField';
import { SummaryCard } from '../../components/form/SummaryCard';
import { useEditorExit } from '../../components/form/useEditorExit';
import { DuplicateBanner } from '../../components/items/DuplicateBanner';
import { ItemImage } from '../../components/items/ItemImage';
import { setFormSchema, type SetFormOutput } from '../../domain/itemFormSchemas';
import { normalizeSetNumber } from '../../domain/setNumber';
import { useCollectionName } from '../../hooks/useCollectionName';
import { useSaveSetForm, useSetDraft } from '../../hooks/useItemForms';
import { useThemeName } from '../../hooks/useThemeName';
import { describeSet } from '../../i18n/descriptions';
import type { ScreenProps } from '../../navigation/types';
import type { SetDraft } from '../../services/items/setForm';
import { showToast } from '../../store/toastStore';
import { CustomSetFields } from './CustomSetFields';
import { OwnershipFields } from './OwnershipFields';
import { WishOffer, WishSwitch } from './WishFields';

function SetForm({ draft }: { draft: SetDraft }) {
  const { item, isNew } = draft;
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(setFormSchema), defaultValues: draft.initialValues });
  const [isWish, collectionId, typedNumber] = useWatch({
    control: form.control,
    name: ['isWish', 'collectionId', 'customSet.setNum'],
  });
  const collectionName = useCollectionName(collectionId);
  const themeName = useThemeName(item.themeId);
  const saveForm = useSaveSetForm();
  const exitEditor = useEditorExit('SetDetail', isNew, form.formState.isDirty);
  const setNum = item.isCustom ? normalizeSetNumber(typedNumber) : item.setNum;

  function saveSet(output: SetFormOutput) {
    saveForm.run({ draft, output }, (id) => {
      const addedKey = output.isWish ? 'items.editor.addedToWishlist' : 'items.editor.added';
      showToast({ message: t(isNew ? addedKey : 'items.editor.saved', { name: collectionName }) });
      exitEditor(id);
    });
  }

  return (
    <FormProvider {...form}>
      <EditorLayout
        title={t(isNew ? 'items.editor.addSet' : 'items.editor.editSet')}
        isSaving={saveForm.isPending}
        onSave={form.handleSubmit(saveSet)}
      >
        {item.isCustom ? (
          <CustomSetFields />
        ) : (
          <SummaryCard
            image={<ItemImage seed={item.setNum} imageUrl={item.imageUrl} size={56} />}
            name={item.name}
            description={describeSet(t, { ...item, themeName })}
          />
        )}
        {isNew && !!setNum && <DuplicateBanner setNum={setNum} />}
        {(isNew || isWish) && !!setNum && (
          <WishOffer itemId={item.id} setNum={setNum} collectionId={collectionId} isWish={isWish} />
        )}
        <PlacementFields hasLocation={!isWish}>
          <WishSwitch isOwned={!isNew && !draft.initialValues.isWish} />
        </PlacementFields>
        {!isWish && <OwnershipFields initialBuiltAt={item.builtAt} />}
        <NotesField />
        <PhotosField />
      </EditorLayout>
    </FormProvider>
  );
}

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>) {
  return (
    <ItemQueryView isFrozen query={useSetDraft(route.params)}>
      {(draft) => <SetForm draft={draft} />}
    </ItemQueryView>
  );
}
