import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectCollectionColor, type Collection } from '../../domain/collection';
import { validateName, type NameError } from '../../domain/names';
import { useAppContext } from '../../hooks/useAppContext';
import { useCollections, useSaveCollection } from '../../hooks/useCollections';
import { buildCollection } from '../../services/collections/collectionService';
import { Button } from '../Button';
import { ColorPicker } from '../ColorPicker';
import { Column } from '../Stack';
import { FieldLabel, TextField } from '../TextField';
import { Sheet } from '../sheets/Sheet';
import { useSheetControls } from '../sheets/SheetHost';

interface CollectionFormSheetProps {
  /** Omit it to create a collection. */
  collection?: Collection;
  onSaved?: (collection: Collection) => void;
  children?: ReactNode;
}

export function CollectionFormSheet({ collection, onSaved, children }: CollectionFormSheetProps) {
  const { t } = useTranslation();
  const context = useAppContext();
  const { closeSheet } = useSheetControls();
  const { data: collections = [] } = useCollections();
  const saveCollection = useSaveCollection();
  const [draft, setDraft] = useState(
    () => collection ?? buildCollection(context, '', selectCollectionColor(collections)),
  );
  const [nameError, setNameError] = useState<NameError | null>(null);

  function changeName(name: string) {
    setDraft({ ...draft, name });
    setNameError(null);
  }

  function handleSave() {
    const otherNames = collections.filter(({ id }) => id !== draft.id).map(({ name }) => name);
    const error = validateName(draft.name, otherNames);
    setNameError(error);
    if (error) return;
    saveCollection.run({ ...draft, name: draft.name.trim() }, (savedCollection) => {
      closeSheet();
      onSaved?.(savedCollection);
    });
  }

  return (
    <Sheet title={t(collection ? 'common.collectionForm.editTitle' : 'common.collectionForm.newTitle')}>
      <TextField
        label={t('common.name')}
        placeholder={t('common.collectionForm.placeholder')}
        autoFocus={!collection}
        returnKeyType="done"
        value={draft.name}
        errorMessage={nameError && t(`common.errors.${nameError}`)}
        onChangeText={changeName}
        onSubmitEditing={handleSave}
      />
      <Column gap="none">
        <FieldLabel label={t('common.color')} />
        <ColorPicker colorHex={draft.colorHex} onChange={(colorHex) => setDraft({ ...draft, colorHex })} />
      </Column>
      <Button label={t('common.save')} onPress={handleSave} />
      {children}
    </Sheet>
  );
}
