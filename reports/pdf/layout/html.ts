import {escape} from 'es-toolkit/string/escape';

/** Markup that is safe to insert. Only this module can construct it. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}
export type {Html};

type HtmlValue = Html | Html[] | string | number;

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) {
    return value.map(toMarkup).join('');
  }
  return value instanceof Html ? value.toString() : escape(String(value));
}

/** A template tag that escapes every value that is not already `Html`. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return new Html(String.raw({raw: literals}, ...values.map(toMarkup)));
}

/** Skips escaping, so `markup` must not contain user text. */
export function trustMarkup(markup: string): Html {
  return new Html(markup);
}
