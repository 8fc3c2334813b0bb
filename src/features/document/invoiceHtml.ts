import Mustache from 'mustache';
import { shadesOf } from '../../domain/document/accent';
import { dataUriOf, type Picture } from '../../domain/document/logos';
import { t } from '../../i18n/text';
import { invoiceTemplate } from './invoiceTemplate';
import type { InvoiceView } from './invoiceView';

/** HTML's escapes mean nothing in a style sheet, so there every character is written as its number. */
function cssEscaped(text: string): string {
  return Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)}`).join('');
}

/** A page that needs no other file. `margin` is in points, or null where the printer adds its own. */
export function invoiceHtml(view: InvoiceView, logo: Picture | null, margin: number | null): string {
  return Mustache.render(invoiceTemplate, {
    ...view,
    ...shadesOf(view.accentColor),
    logo: logo && { uri: dataUriOf(logo), label: t('document.logo') },
    margin,
    footer: cssEscaped([view.number, view.stamp].filter(Boolean).join(' · ')),
  });
}
