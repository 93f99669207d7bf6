import { escapeUTF8 } from 'entities/escape';

/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = string | Html | Html[] | null;

/** A template tag that escapes every interpolated string. Null renders nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderValue)) };
}

function renderValue(value: HtmlValue): string {
  if (value === null) return '';
  if (typeof value === 'string') return escapeUTF8(value);
  return Array.isArray(value) ? value.map(renderValue).join('') : value.markup;
}
