import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { GroupedRow, RowGroup } from '../../components/Card';
import { SectionHeader } from '../../components/Headers';
import { SwitchRow } from '../../components/ListRow';
import { BottomBar } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { Column } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../components/sheets/useDiscardGuard';
import { hasSeveralRecipients } from '../../domain/giftList';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import { toggleMember } from '../../domain/toggleMember';
import type { WishlistEntry } from '../../domain/wishlist';
import { spacing } from '../../theme/tokens';
import { GiftCandidateRow } from './GiftCandidateRow';

interface GiftListFormProps {
  candidates: readonly WishlistEntry[];
  reservedCount: number;
  defaultTitle: string;
}

export function GiftListForm({ candidates, reservedCount, defaultTitle }: GiftListFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [title, setTitle] = useState(defaultTitle);
  const [showsPrices, setShowsPrices] = useState(true);
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const allowLeaving = useDiscardGuard(title !== defaultTitle || excludedIds.size > 0);
  const entries = candidates.filter(({ id }) => !excludedIds.has(id));
  const isAllSelected = entries.length === candidates.length;
  const showsCollection = hasSeveralRecipients(candidates);

  function openPreview() {
    allowLeaving();
    navigation.navigate('GiftListPreview', {
      title: title.trim() || defaultTitle,
      entries,
      showsPrices,
      showsRecipients: hasSeveralRecipients(entries),
    });
  }

  const header = (
    <Column style={{ paddingBottom: spacing.md }}>
      <TextField
        label={t('wishlist.gift.titleLabel')}
        value={title}
        placeholder={defaultTitle}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={setTitle}
      />
      <RowGroup>
        <SwitchRow
          icon="tag"
          title={t('wishlist.gift.showPrices')}
          isOn={showsPrices}
          onChange={setShowsPrices}
        />
      </RowGroup>
      {reservedCount > 0 && (
        <Banner icon="gift" color="info" title={t('wishlist.gift.reserved', { count: reservedCount })} />
      )}
      <SectionHeader
        title={t('wishlist.gift.selection', { selectedCount: entries.length, setCount: candidates.length })}
        action={{
          label: t(isAllSelected ? 'wishlist.gift.selectNone' : 'wishlist.gift.selectAll'),
          onPress: () => setExcludedIds(new Set(isAllSelected ? candidates.map(({ id }) => id) : [])),
        }}
      />
    </Column>
  );

  return (
    <>
      <ScreenList
        data={candidates}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === candidates.length - 1}>
            <GiftCandidateRow
              entry={item}
              showsCollection={showsCollection}
              isChecked={!excludedIds.has(item.id)}
              onToggle={() => setExcludedIds(toggleMember(excludedIds, item.id))}
            />
          </GroupedRow>
        )}
      />
      <BottomBar>
        <Button
          icon="eye"
          label={t('wishlist.gift.preview')}
          isDisabled={entries.length === 0}
          onPress={openPreview}
        />
      </BottomBar>
    </>
  );
}
