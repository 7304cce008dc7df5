import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { normalizeSetNumber } from '../../domain/setNumber';
import type { NewItemDefaults } from '../../services/items/itemForm';
import { useEditorNavigation } from './useEditorNavigation';

/** `typedText` prefills the number or the name of a custom item. */
export function ManualEntryRows({ options, typedText }: { options: NewItemDefaults; typedText: string }) {
  const { t } = useTranslation();
  const editors = useEditorNavigation(options);
  const setNum = /\d/.test(typedText) ? normalizeSetNumber(typedText) : null;
  return (
    <RowGroup>
      <ListRow
        icon="pen"
        title={t('add.byHand')}
        subtitle={t('add.byHandHint')}
        onPress={() => editors.openCustomSet(setNum ? { setNum } : { name: typedText.trim() })}
      />
      {!options.isWish && (
        <ListRow
          icon="user-astronaut"
          title={t('add.addMinifig')}
          subtitle={t('add.addMinifigHint')}
          onPress={() => editors.openMinifig(setNum ? {} : { name: typedText.trim() })}
        />
      )}
    </RowGroup>
  );
}
