/** Markup in which all text is escaped. */
export interface Html {
  readonly markup: string;
}

/** Null, undefined and false render nothing, so that `condition && html` works. */
type HtmlValue = Html | string | number | null | undefined | false | HtmlValue[];

const SPECIAL_CHARACTER_PATTERN = /[&<>"']/g;

function escapeCharacter(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

function renderValue(value: HtmlValue): string {
  if (typeof value === 'string') return value.replace(SPECIAL_CHARACTER_PATTERN, escapeCharacter);
  if (typeof value === 'number') return String(value);
  if (!value) return '';
  return Array.isArray(value) ? value.map(renderValue).join('') : value.markup;
}

/** Escapes each interpolated string for element content or a quoted attribute. Nested templates stay markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index])).join('') };
}
