import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Stack';
import { DetailLayout } from '../../components/detail/DetailLayout';
import { ItemQueryView } from '../../components/detail/ItemQueryView';
import {
  AddNextButtons,
  ItemMenuButton,
  NotesSection,
  PlacementCard,
  StoredPhotos,
} from '../../components/detail/OwnedItemParts';
import { RelatedItems } from '../../components/detail/RelatedItems';
import type { SheetOption } from '../../components/sheets/OptionSheet';
import type { OwnedSet } from '../../domain/item';
import { useSetDetails } from '../../hooks/useItemDetails';
import { useThemeName } from '../../hooks/useThemeName';
import { describeSet } from '../../i18n/descriptions';
import type { RootParamList, ScreenProps } from '../../navigation/types';
import type { SetDetails } from '../../services/items/itemDetails';
import { BuildStateSection } from './BuildStateSection';
import { CatalogMinifigs, CatalogPrices, InstructionsButton } from './CatalogSetParts';
import { MinifigChecklist } from './MinifigChecklist';
import { SetBadges, SetDates, SetValue, WishCard } from './OwnedSetParts';

function HeaderActions({ ownedSet }: { ownedSet: OwnedSet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, setNum, name, collectionId } = ownedSet;
  if (ownedSet.buildState === 'wanted') return <ItemMenuButton item={ownedSet} />;
  const addCopyOption: SheetOption = {
    icon: 'clone',
    title: t('items.detail.addCopy'),
    onPress: () =>
      navigation.navigate('ItemEditor', {
        mode: ownedSet.isCustom ? 'custom' : 'catalog',
        setNum,
        name,
        collectionId,
      }),
  };
  return (
    <>
      <IconButton
        icon="share-alt"
        accessibilityLabel={t('common.share')}
        onPress={() => navigation.navigate('ShareSet', { id })}
      />
      <ItemMenuButton item={ownedSet} options={[addCopyOption]} />
    </>
  );
}

function SetView({ details, nextAddParams }: { details: SetDetails; nextAddParams: RootParamList['Add'] }) {
  const { ownedSet, catalogSet, photos } = details;
  const { id, setNum, buildState } = ownedSet;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const themeName = useThemeName(ownedSet.themeId);
  const isWish = buildState === 'wanted';
  return (
    <DetailLayout
      image={{ seed: setNum, imageUrl: ownedSet.imageUrl, photoPath: photos[0]?.filePath }}
      name={ownedSet.name}
      description={describeSet(t, { ...ownedSet, themeName })}
      badges={<SetBadges details={details} />}
      headerActions={<HeaderActions ownedSet={ownedSet} />}
      footer={nextAddParams && <AddNextButtons params={nextAddParams} />}
    >
      {isWish ? <WishCard wish={ownedSet} /> : <PlacementCard item={ownedSet} />}
      <Row wraps align="stretch">
        {!ownedSet.isCustom && (
          <InstructionsButton setNum={setNum} variant={isWish || nextAddParams ? 'secondary' : 'primary'} />
        )}
        <Button
          fills
          variant="secondary"
          icon="pen"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ItemEditor', { mode: 'edit', id })}
        />
      </Row>
      {isWish ? (
        <>
          {catalogSet && <CatalogPrices catalogSet={catalogSet} />}
          <CatalogMinifigs minifigs={details.catalogMinifigs} />
        </>
      ) : (
        <>
          <SetValue details={details} />
          <MinifigChecklist entries={details.checklist} />
          <BuildStateSection ownedSet={ownedSet} buildState={buildState} />
        </>
      )}
      <StoredPhotos ownerId={id} photos={photos} />
      <NotesSection notes={ownedSet.notes} />
      <SetDates ownedSet={ownedSet} />
      <RelatedItems
        title={t(isWish ? 'items.detail.ownedCopies' : 'items.detail.otherCopies')}
        filter={{ kind: 'set', number: setNum }}
        excludedId={id}
      />
    </DetailLayout>
  );
}

export function SetDetailScreen({ route }: ScreenProps<'SetDetail'>) {
  const { id, nextAddParams } = route.params;
  return (
    <ItemQueryView key={id} query={useSetDetails(id)}>
      {(details) => <SetView details={details} nextAddParams={nextAddParams} />}
    </ItemQueryView>
  );
}
