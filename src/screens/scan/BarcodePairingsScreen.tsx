import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { GroupedRow } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollBody } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { ItemImage } from '../../components/items/ItemImage';
import type { NamedBarcodePairing } from '../../database/barcodePairingRepository';
import { formatSetNumber } from '../../domain/setNumber';
import {
  useBarcodePairings,
  useDeleteBarcodePairing,
  useSaveBarcodePairing,
} from '../../hooks/useBarcodePairings';
import { joinDetails } from '../../i18n/descriptions';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme/tokens';

export function BarcodePairingsScreen({ navigation }: ScreenProps<'BarcodePairings'>) {
  const { t } = useTranslation();
  const pairingsQuery = useBarcodePairings();
  const deletePairing = useDeleteBarcodePairing();
  const savePairing = useSaveBarcodePairing();

  function renderRow(pairing: NamedBarcodePairing) {
    const { barcode, setNum, name, imageUrl } = pairing;
    const offerUndo = () =>
      showToast({ message: t('add.pairing.removed'), onUndo: () => savePairing.run(pairing) });
    return (
      <ListRow
        isTitleStrong
        title={name ?? formatSetNumber(setNum)}
        subtitle={joinDetails([name && formatSetNumber(setNum), barcode])}
        leading={<ItemImage seed={setNum} imageUrl={imageUrl} size={44} />}
        action={
          <IconButton
            isPlain
            icon="trash-alt"
            accessibilityLabel={t('add.pairing.remove', { barcode })}
            onPress={() => deletePairing.run(barcode, offerUndo)}
          />
        }
      />
    );
  }

  const emptyState = (
    <ScrollBody>
      <EmptyState icon="barcode" title={t('add.pairing.emptyTitle')} message={t('add.pairing.emptyMessage')}>
        <Button
          icon="barcode"
          label={t('common.scan')}
          onPress={() => navigation.navigate('Add', { tab: 'scan' })}
        />
      </EmptyState>
    </ScrollBody>
  );

  const renderList = (pairings: NamedBarcodePairing[]) => (
    <ScreenList
      data={pairings}
      keyExtractor={({ barcode }) => barcode}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === pairings.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
      ListHeaderComponent={
        <AppText color="textMuted" style={{ paddingBottom: spacing.md }}>
          {t('add.pairing.listMessage')}
        </AppText>
      }
    />
  );

  return (
    <Screen>
      <ScreenHeader title={t('add.pairing.listTitle')} />
      <QueryView query={pairingsQuery}>
        {(pairings) => (pairings.length === 0 ? emptyState : renderList(pairings))}
      </QueryView>
    </Screen>
  );
}
