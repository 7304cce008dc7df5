import type { BuildState, Condition, ItemKind } from '../item';
import { createAliasKey, indexAliases, parseAliases } from './aliases';

/** What a state or condition cell says. Sheets mix both in either column, so one table serves both. */
export interface StatusMeaning {
  buildState?: BuildState;
  condition?: Condition;
  isOpened?: boolean;
  isUnbuilt?: boolean;
  isOwned?: boolean;
}

const STATUS_MEANINGS = indexAliases<StatusMeaning>([
  [
    { buildState: 'sealed' },
    `sealed, new sealed, factory sealed, unopened, new in box, new in sealed box, misb, nisb, nib, bnib, backlog,
    unbuilt, not built, to build, not started, versiegelt, ungeöffnet, ovp, neu ovp, neu und ovp, neu in ovp,
    originalverpackt, nicht gebaut, sellado, nuevo sellado, precintado, sin abrir, sin montar, scellé,
    neuf scellé, non ouvert, sous blister, à monter`,
  ],
  [
    { buildState: 'built' },
    `built, assembled, completed, finished, done, display, displayed, on display, gebaut, aufgebaut, ausgestellt,
    montado, construido, armado, expuesto, monté, construit, assemblé, exposé`,
  ],
  [
    { buildState: 'disassembled' },
    `disassembled, dismantled, taken apart, in pieces, bagged, parted out, in progress, building, zerlegt,
    abgebaut, auseinandergebaut, im bau, desmontado, desarmado, en construcción, démonté, en cours, en vrac`,
  ],
  [
    { buildState: 'storage' },
    `storage, in storage, stored, boxed, eingelagert, gelagert, im lager, lager, guardado, almacenado, rangé,
    stocké, en stock, en réserve`,
  ],
  [
    { buildState: 'wanted' },
    `wanted, want, wishlist, wish, want list, wanted list, to buy, wunschliste, wunsch, gewünscht, gesucht,
    deseado, deseos, lista de deseos, quiero, souhaité, souhaits, liste de souhaits, liste d'envies, envies,
    recherché, à acheter`,
  ],
  [{ isOpened: true }, 'opened, open, open box, geöffnet, offen, abierto, ouvert'],
  [
    { isOwned: false },
    `sold, given away, gave away, returned, lost, not owned, verkauft, verschenkt, vendido, vendu, donné`,
  ],
  [
    { isOwned: true },
    'owned, own, have, complete, im besitz, vorhanden, vollständig, tengo, completo, possédé, complet',
  ],
  [{ condition: 'new' }, 'new, n, brand new, mint, neu, nuevo, neuf'],
  [
    { condition: 'new', isOpened: true },
    'used as new, like new, as new, new open box, wie neu, neuwertig, como nuevo, comme neuf',
  ],
  [
    { condition: 'good', isOpened: true },
    'used, u, used complete, second hand, gebraucht, usado, segunda mano, occasion, d’occasion',
  ],
  [
    { condition: 'good' },
    'good, very good, excellent, gut, sehr gut, bueno, muy bueno, buen estado, bon, très bon, bon état, très bon état',
  ],
  [
    { condition: 'fair', isOpened: true },
    'used incomplete, incomplete, bespielt, unvollständig, incompleto, incomplet',
  ],
  [{ condition: 'fair' }, 'fair, ok, acceptable, mittel, akzeptabel, regular, aceptable, moyen, correct'],
  [{ condition: 'poor' }, 'poor, bad, damaged, schlecht, beschädigt, malo, dañado, mauvais, abîmé'],
]);

const FLAGS = indexAliases([
  [true, 'yes, y, true, x, ✓, ✔, ✔️, ✅, ja, j, wahr, sí, s, verdadero, oui, o, vrai'],
  [false, 'no, n, false, nein, falsch, falso, non, faux, ❌'],
]);

const KINDS = indexAliases<ItemKind | 'part'>([
  ['set', 'set, s'],
  ['minifig', 'minifig, minifigure, m, figure, minifigur, figur, minifigura, figura, figurine, minifigurine'],
  ['part', 'part, p, teil, pieza, pièce'],
]);

const FREE_KEYS = new Set(
  parseAliases('free, gift, present, gwp, gratis, geschenk, geschenkt, regalo, gratuit, cadeau, offert'),
);

const TOTAL_PATTERN = /^(grand total|(sub)?totals?|totaux|totales|sum|summe|suma|somme|gesamt(summe)?):?$/i;

const WISHLIST_NAME_PATTERN = /wish|(?<!un)want|wunsch|wünsche|dese[oa]|souhait|envies/i;

const PLACEHOLDER_PATTERN =
  /^([-–—?]+|#?n\/?a|null|none|nan|unknown|tbd|k\. ?a\.|unbekannt|desconocido|inconnu)$/i;

export function findStatusMeaning(text: string): StatusMeaning | undefined {
  return STATUS_MEANINGS.get(createAliasKey(text));
}

/** Returns the meaning of the whole text, or else those of its parts, as in "built, damaged". */
export function listStatusMeanings(text: string): StatusMeaning[] {
  const meaning = findStatusMeaning(text);
  return meaning ? [meaning] : text.split(/[,;/(]| - /).flatMap((part) => findStatusMeaning(part) ?? []);
}

export function parseFlag(text: string): boolean | undefined {
  if (text === '1' || text === '0') return text === '1';
  return FLAGS.get(createAliasKey(text));
}

export function parseKind(text: string): ItemKind | 'part' | undefined {
  return KINDS.get(createAliasKey(text));
}

/** True for a word that stands for a price of 0. */
export function isFreePrice(text: string): boolean {
  return FREE_KEYS.has(createAliasKey(text));
}

export function isTotalLabel(text: string): boolean {
  return TOTAL_PATTERN.test(text);
}

/** True when the name of a file or a sheet says that it is a wishlist. */
export function isWishlistName(name: string): boolean {
  return WISHLIST_NAME_PATTERN.test(name);
}

/** True for text that a sheet uses in the sense of an empty cell. */
export function isPlaceholder(text: string): boolean {
  return PLACEHOLDER_PATTERN.test(text);
}
