import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { SwitchRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/SheetHost';
import { parseAmountInput } from '../../domain/amountInput';
import type { SetFormValues } from '../../domain/itemFormSchemas';
import { useWish } from '../../hooks/useItemForms';

/** `isOwned` is true for a stored, owned set, which loses its location and build state as a wish. */
export function WishSwitch({ isOwned }: { isOwned: boolean }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { getValues, resetField } = useFormContext<SetFormValues>();
  const { field } = useController<SetFormValues, 'isWish'>({ name: 'isWish' });

  function applyChange(isWish: boolean) {
    // A wish hides the amount fields, so an error in one of them would block Save invisibly.
    for (const name of ['pricePaidCents', 'ownValueCents'] as const) {
      if (parseAmountInput(getValues(name)).status === 'invalid') resetField(name);
    }
    field.onChange(isWish);
  }

  function handleChange(isWish: boolean) {
    if (!isWish || !isOwned) return applyChange(isWish);
    openSheet(
      <ConfirmSheet
        title={t('items.editor.toWishTitle')}
        message={t('items.editor.toWishMessage')}
        confirmLabel={t('items.editor.toWishConfirm')}
        onConfirm={() => applyChange(true)}
      />,
    );
  }

  return (
    <SwitchRow
      icon="heart"
      title={t('common.buildState.wanted')}
      subtitle={t('items.editor.wishHint')}
      isOn={field.value}
      onChange={handleChange}
    />
  );
}

interface WishOfferProps {
  itemId: string;
  setNum: string;
  collectionId: string;
  isWish: boolean;
}

/** Appears when the chosen collection already has a wish for the set, other than the row `itemId`. */
export function WishOffer({ itemId, setNum, collectionId, isWish }: WishOfferProps) {
  const { t } = useTranslation();
  const { data: wish } = useWish(setNum, collectionId);
  const { field } = useController<SetFormValues, 'replacesWish'>({ name: 'replacesWish' });
  if (!wish || wish.id === itemId) return null;
  if (isWish) {
    return (
      <Banner
        icon="heart"
        color="danger"
        title={t('items.editor.alreadyWished')}
        message={t('items.editor.alreadyWishedMessage')}
      />
    );
  }
  return (
    <RowGroup>
      <SwitchRow
        icon="gift"
        iconColor="success"
        title={t('items.gotIt')}
        subtitle={t('items.editor.gotItHint')}
        isOn={field.value}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}
