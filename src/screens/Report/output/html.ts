import { escapeUTF8 } from 'entities/escape';

/** Markup whose text is already escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | readonly Html[] | string | number | false | undefined;

function serializeValue(value: HtmlValue): string {
  if (value === undefined || value === false) return '';
  if (typeof value !== 'object') return escapeUTF8(String(value));
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string, so that user text stays text. */
export function createHtml(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: parts.map((part, index) => part + serializeValue(values[index])).join('') };
}
