/** Markup in which all text is escaped. */
export interface Html {
  readonly markup: string;
}

/** Null, undefined and false render nothing, so that `condition && html` works. */
type HtmlValue = Html | string | number | null | undefined | false | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes each interpolated string for element content or a quoted attribute. Nested templates stay markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index])).join('') };
}
