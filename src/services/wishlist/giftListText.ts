import type { CalendarDate } from '../../domain/dates';
import type { GiftList } from '../../domain/giftList';
import { getRetirementStatus } from '../../domain/retirement';
import { formatSetNumber } from '../../domain/setNumber';
import type { WishlistEntry } from '../../domain/wishlist';
import { getTranslator } from '../../i18n';
import { joinDetails } from '../../i18n/descriptions';
import { createFormatters } from '../../i18n/formatters';
import { getToday, type AppContext } from '../AppContext';

/** The texts that the picture and the text form both show beside an entry's name. */
export function describeGiftEntry(context: AppContext, giftList: GiftList, entry: WishlistEntry) {
  const { language } = context.settings.getState();
  const t = getTranslator(language);
  const { formatAmount, formatMonthYear } = createFormatters(language);
  const { setNum, retailPrice, retireDate, collectionName } = entry;

  /** A distant date does not affect a purchase, so it is omitted. */
  function describeRetirement(date: CalendarDate): string | null {
    const status = getRetirementStatus(date, getToday(context));
    return status === 'available'
      ? null
      : t(`wishlist.retirement.${status}`, { month: formatMonthYear(date) });
  }

  return {
    details: joinDetails([
      t('wishlist.gift.setNumber', { number: formatSetNumber(setNum) }),
      giftList.showsPrices && retailPrice && formatAmount(retailPrice),
    ]),
    recipient: giftList.showsRecipients && t('wishlist.gift.recipient', { name: collectionName }),
    retirement: retireDate && describeRetirement(retireDate),
  };
}

export function createGiftListText(context: AppContext, giftList: GiftList): string {
  const t = getTranslator(context.settings.getState().language);
  const lines = giftList.entries.map((entry) => {
    const { details, recipient, retirement } = describeGiftEntry(context, giftList, entry);
    return `${entry.isFavorite ? '★' : '•'} ${joinDetails([entry.name, details, recipient, retirement])}`;
  });
  const hasFavorite = giftList.entries.some(({ isFavorite }) => isFavorite);
  const footer = joinDetails([hasFavorite && `★ ${t('wishlist.favorite')}`, t('wishlist.gift.signature')]);
  return [giftList.title, '', ...lines, '', footer].join('\n');
}
