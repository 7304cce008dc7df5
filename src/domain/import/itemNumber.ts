import { cleanSetNumberInput, hasVariantSuffix } from '../setNumber';

const GROUPED_DIGITS_PATTERN = /^[1-9]\d{0,2}(?:[.,\s'’]\d{3})+(?:[.,]0{1,2})?$/;
const NUMBER_WITH_NAME_PATTERN = /^(\d{4,7}(?:-\d+)?)[\s:–-]+([^\d\s,;/&+].*)$/;

/** The letters that begin BrickLink's minifigure IDs, which Brickset and BrickEconomy also use. */
const MINIFIG_ID_PREFIXES = `adp adv agt air alp ani aqu arc atl avt bat bio bob but cas col coldnd colhp colmar
  colsh colspi coltlbm coltlnm cty dim din dis dp drm dupfig edu elf exf fab firec fort frnd game gb gdh gen gs hf hol
  hp hs iaj idea jail jw loc lor mar min mk mm mnn moa mof msk nba nex njo oct old op ora ow pac par pha pi pln pm poc
  pop ppg rac res scd sc sh shg sim soc son sp spd spp sr st stu sw tlm tlr tls tnt toy trn twn twt uagt uni vid vik
  wc wck wr ww`;
const MINIFIG_ID_PATTERN = new RegExp(
  `^(?:${MINIFIG_ID_PREFIXES.split(/\s+/).join('|')})\\d{2,4}[a-z]{0,2}$`,
  'i',
);

interface ItemNumber {
  number: string;
  /** The name that follows the number in a cell such as "10281 Bonsai Tree". */
  name: string;
}

/** Removes what people and spreadsheets add to a number: "#", "LEGO", a text marker, digit groups, ".0". */
export function parseItemNumber(cellText: string, variant = ''): ItemNumber {
  let text = cellText;
  if (!/^\d+(-\d+)?$/.test(text)) {
    text = cleanSetNumberInput(text.replace(/^'|^="(.*)"$/, '$1').replace(/^(?:(?:lego®?|set)\s+)+/i, ''))
      .replace(/\s*[-‐-—−]\s*(?=\d+$)/, '-')
      .replace(/^(\d+)[.,]0{1,2}$/, '$1');
    if (GROUPED_DIGITS_PATTERN.test(text)) text = text.replace(/[.,]0{1,2}$|\D/g, '');
  }
  const [, number = text, name = ''] = NUMBER_WITH_NAME_PATTERN.exec(text) ?? [];
  const needsSuffix = number !== '' && /^\d+([.,]0+)?$/.test(variant) && !hasVariantSuffix(number);
  return { number: needsSuffix ? `${number}-${parseInt(variant, 10)}` : number, name };
}

export function isCatalogFigNum(number: string): boolean {
  return /^fig-\d+$/i.test(number);
}

export function isMinifigNumber(number: string): boolean {
  return isCatalogFigNum(number) || MINIFIG_ID_PATTERN.test(number);
}

/** True for the usual shape of a set or minifigure number. It tells columns apart and validates nothing. */
export function resemblesItemNumber(cellText: string): boolean {
  const { number } = parseItemNumber(cellText);
  return /^\d{3,7}(-\d{1,2})?$/.test(number) || isMinifigNumber(number);
}
