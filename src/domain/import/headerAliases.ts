import { createAliasKey, parseAliases } from './aliases';
import { IMPORT_FIELDS, type ImportField } from './importFields';
import { splitCurrency } from './parseAmount';

/** Headers that sheets also use for a row counter, a database key or the name. The column's values decide. */
const GENERIC_NUMBER_ALIASES = `number, nummer, número, item number, item no, item nr, item id, artikelnummer,
  artikel nr, art nr, product number, product no, product code, product id, produktnummer, model number, model no,
  modellnummer, référence, referencia, réf, reference, code, código, sku, set, lego set, lego, item, artikel, model,
  modèle, modelo, num, no, nr, set id, id`;

/** A header that does not say whether the price was paid or is the shop's. */
const GENERIC_PRICE_ALIASES = 'price, preis, precio, prix, amount, betrag, importe, montant';

const BOX_ALIASES = 'box, karton, schachtel, caja, boîte';

/** The headers of each field in English, German, Spanish and French. An earlier alias takes precedence. */
const HEADER_ALIASES: Record<ImportField, string> = {
  setNum: `set number, set num, set no, set nr, set numbers, set code, lego set number, lego number, lego no,
    lego id, lego set no, lego set id, setnummer, lego nummer, lego nr, lego setnummer, número de set,
    número del set, número set, no de set, no del set, no set, num set, código del set, referencia del set,
    numéro du set, no du set, référence du set, référence set, référence lego, referencia lego, réf lego,
    numéro de boîte, numéro de l'ensemble, ${GENERIC_NUMBER_ALIASES}`,
  variant: 'variant, number variant, set variant, variante',
  name: `name, set name, set title, minifig name, minifigure name, item name, product name, model name, title,
    bezeichnung, titel, nombre del set, nombre, título, nom du set, nom, désignation, titre, libellé, set,
    lego set, item, artikel, model, modell, modèle, modelo, product, minifig, minifigure, character,
    description, beschreibung, descripción`,
  quantity: `quantity, qty, qnty, copies, count, number of copies, number of sets, set count, units, anzahl,
    menge, stück, stückzahl, anz, stk, cantidad, cant, unidades, uds, copias, quantité, qté, exemplaires,
    nombre d'exemplaires, nb, nombre, amount`,
  owned: `qty owned, quantity owned, owned qty, owned quantity, number owned, no owned, owned loose, qty loose, owned, own,
    have, i own, in collection, besitz, im besitz, vorhanden, tengo, lo tengo, en posesión, possédé, j'ai`,
  wanted: `qty wanted, quantity wanted, wanted, want, wishlist, on wishlist, wunschliste, wunsch, gewünscht,
    deseado, lista de deseos, quiero, souhaité, liste de souhaits, liste d'envies`,
  collection: `collection, collection name, list name, owner, sammlung, besitzer, colección, propietario,
    propriétaire`,
  location: `location, storage location, storage, stored in, where, shelf, bin, room, standort, lagerort, ort,
    lagerplatz, aufbewahrungsort, aufbewahrung, regal, ubicación, lugar, localización, estante, emplacement, lieu,
    rangement, localisation, étagère, kiste, ${BOX_ALIASES}`,
  buildState: `build state, build status, state, status, built, assembled, sealed, baustatus, bauzustand,
    aufgebaut, gebaut, versiegelt, estado de montaje, estado, situación, montado, sellado, statut,
    état de montage, monté, construit, scellé`,
  condition: `condition, condition now, current condition, new or used, new used, zustand, condición,
    conservación, estado de conservación, état`,
  pricePaid: `price paid, paid, paid price, amount paid, purchase price, purchased price, buy price, buying price,
    bought for, bought price, my cost, cost, cost price, unit cost, cost each, purchase cost, unit price,
    kaufpreis, einkaufspreis, ek, ek preis, bezahlt, bezahlter preis, preis bezahlt, gezahlt, kosten,
    precio pagado, precio de compra, precio compra, pagado, coste, costo, prix payé, prix d'achat, prix achat,
    payé, coût, ${GENERIC_PRICE_ALIASES}`,
  ownValue: `own value, my value, your value, value, current value, estimated value, current estimated value,
    market value, worth, eigener wert, wert, aktueller wert, marktwert, zeitwert, schätzwert, valor, mi valor,
    valor actual, valor estimado, valeur, ma valeur, valeur actuelle, valeur estimée, cote`,
  currency: 'currency, currency code, währung, moneda, divisa, devise, monnaie',
  purchaseDate: `purchase date, date purchased, date of purchase, purchased, purchased on, purchased date,
    date bought, bought, bought on, buy date, date acquired, acquired, acquired date, acquisition date, order date,
    kaufdatum, gekauft am, gekauft, einkaufsdatum, fecha de compra, fecha compra, comprado el,
    fecha de adquisición, date d'achat, date achat, acheté le, date d'acquisition, date, datum, fecha`,
  builtAt: `built date, date built, build date, built on, built at, date completed, baudatum, gebaut am,
    aufgebaut am, fecha de montaje, montado el, date de montage, date de construction, monté le, construit le,
    built, assembled, gebaut, aufgebaut, montado, monté, construit`,
  dateAdded:
    'date added, added, added on, hinzugefügt am, fecha de alta, añadido el, date d’ajout, ajouté le',
  hasInstructions: `instructions, has instructions, manual, anleitung, bauanleitung, instrucciones, notice`,
  hasBox: `has box, original box, ovp, originalverpackung, verpackung, ${BOX_ALIASES}`,
  notes: `notes, note, user notes, my notes, comment, comments, remarks, notizen, notiz, bemerkung, bemerkungen,
    anmerkung, anmerkungen, kommentar, notas, nota, comentario, comentarios, observaciones, remarque, remarques,
    commentaire, commentaires`,
  figNum: `fig num, fig number, fig id, rebrickable id, minifig number, minifig num, minifig no, minifig id,
    minifigure number, minifigure no, minifigure id, figure number, figure id, figurennummer, figur nr,
    minifigur nr, minifigurnummer, número de minifigura, numéro de figurine`,
  kind: 'item type, type, kind, typ, tipo',
  isCustom: 'custom, is custom',
  year: 'year, year from, release year, year released, jahr, erscheinungsjahr, año, année',
  numParts: 'pieces, piece count, parts, num parts, teile, teileanzahl, piezas, pièces',
};

interface HeaderMatch {
  field: ImportField;
  /** The index of the alias in the field's list. */
  rank: number;
}

const MATCHES_BY_KEY = new Map<string, HeaderMatch[]>();
for (const field of IMPORT_FIELDS) {
  parseAliases(HEADER_ALIASES[field]).forEach((key, rank) => {
    MATCHES_BY_KEY.set(key, [...(MATCHES_BY_KEY.get(key) ?? []), { field, rank }]);
  });
}

export const GENERIC_NUMBER_KEYS = new Set(parseAliases(GENERIC_NUMBER_ALIASES));
export const BOX_KEYS = new Set(parseAliases(BOX_ALIASES));
export const GENERIC_PRICE_KEYS = new Set(parseAliases(GENERIC_PRICE_ALIASES));

export const PART_NUMBER_KEYS = new Set(
  parseAliases(`part, part num, part number, part no, part id, element, element id, design id, ldraw id,
    bl item no, teil, teilenummer, teile nr, pieza, número de pieza, pièce, numéro de pièce`),
);

export const COLOR_KEYS = new Set(
  parseAliases('color, colour, color id, colour id, color name, colour name, bl color id, farbe, couleur'),
);

export function splitHeaderCurrency(header: string) {
  return splitCurrency(header.replace(/[_()[\]]/g, ' '));
}

/** Returns the alias key of a header without its currency: "Paid (EUR)" and "Preis in €" lose the unit. */
export function getHeaderKey(header: string): string {
  const { text } = splitHeaderCurrency(header);
  return createAliasKey(text.replace(/\s(in|en)$/i, '') || header);
}

export function findHeaderMatches(header: string): readonly HeaderMatch[] {
  const matches = MATCHES_BY_KEY.get(getHeaderKey(header));
  if (matches) return matches;
  // A remark in parentheses changes the meaning of an amount, as in "Price (retail)", but of no other field.
  const matchesWithoutRemark = MATCHES_BY_KEY.get(getHeaderKey(header.replace(/\(.*\)/, ''))) ?? [];
  return matchesWithoutRemark.filter(({ field }) => field !== 'pricePaid' && field !== 'ownValue');
}
