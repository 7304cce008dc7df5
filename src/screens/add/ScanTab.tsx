import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScrollBody } from '../../components/Screen';
import { ScannerPanel } from '../../components/scanner/ScannerPanel';
import type { NewItemDefaults } from '../../services/items/itemForm';
import { useAddLookup } from './useAddLookup';

export function ScanTab({ options }: { options: NewItemDefaults }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { collectionId, locationId } = options;
  const { handleCode, notice, result } = useAddLookup(options);
  return (
    <ScrollBody>
      <ScannerPanel hint={t('add.scanner.hint')} onCode={handleCode} />
      {notice}
      {result}
      {!options.isWish && (
        <RowGroup>
          <ListRow
            icon="layer-group"
            title={t('add.scanSeveral')}
            onPress={() =>
              navigation.dispatch(StackActions.replace('BatchScan', { collectionId, locationId }))
            }
          />
        </RowGroup>
      )}
    </ScrollBody>
  );
}
