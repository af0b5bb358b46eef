/** The branded page and the parts that several documents share. */
import { getTextColorOn, isHexColor } from '@/domain/colors';
import { getFarmerDisplayName } from '@/domain/farmers';
import { formatPhone } from '@/domain/phones';
import type { Clinic, Farmer } from '@/domain/records';
import { createFileName, joinParts } from '@/domain/text';
import { colors } from '@/theme/tokens';

import type { DocumentInput, Locale, PdfDocument } from './context';
import { html, type Html, type HtmlValue } from './html';
import { renderStyles } from './styles';

export type Tone = 'brand' | 'warning' | 'danger';

interface Page {
  title: string;
  subtitle: string;
  body: Html;
  footerStart: string;
  footerEnd: string;
  fileNameParts: string[];
}

export function getMonogram(clinicName: string): string {
  return (clinicName.match(/\p{L}[\p{L}\p{M}]*/gu) ?? [])
    .slice(0, 2)
    .map((word) => Array.from(word)[0]?.toUpperCase())
    .join('');
}

export function formatContactLine({ address, phone }: Pick<Clinic, 'address' | 'phone'>): string {
  return joinParts([address.replace(/\s+/g, ' '), formatPhone(phone).replace(/ /g, '\u00A0')]);
}

/** An SVG fill is content, so iOS prints it where it would drop a background. */
function renderMonogram(clinicName: string, brandColor: string): Html {
  return html`<svg class="logo" width="68" viewBox="0 0 68 68">
    <rect width="68" height="68" rx="16" fill="${brandColor}" />
    <text
      x="34"
      y="44"
      text-anchor="middle"
      font-size="27"
      font-weight="700"
      fill="${getTextColorOn(brandColor)}"
    >
      ${getMonogram(clinicName)}
    </text>
  </svg>`;
}

export function createPdfDocument(input: DocumentInput, locale: Locale, page: Page): PdfDocument {
  const { clinic, logoDataUri } = input;
  const brandColor = isHexColor(clinic.primaryColor) ? clinic.primaryColor : colors.primary;
  const logo = logoDataUri
    ? html`<img class="logo" alt="" src="${logoDataUri}" />`
    : renderMonogram(clinic.name, brandColor);
  const document = html`<!doctype html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8" />
        <title>${page.title}</title>
        ${renderStyles(brandColor)}
      </head>
      <body>
        <main>
          <header class="row">
            ${logo}
            <div class="grow">
              <h1>${clinic.name}</h1>
              <small>${formatContactLine(clinic)}</small>
            </div>
            <div class="aside end">
              <p class="title">${page.title}</p>
              <small>${page.subtitle}</small>
            </div>
          </header>
          ${page.body}
        </main>
        <footer class="row">
          <small>${page.footerStart}</small>
          <small class="end">${page.footerEnd}</small>
        </footer>
      </body>
    </html>`;
  return {
    html: document.markup,
    fileName: createFileName(page.fileNameParts, 'pdf'),
  };
}

export function renderDetail(text: string | false | null): HtmlValue {
  return text && html`<small class="multiline">${text}</small>`;
}

export function renderAddressee(farmer: Farmer, label: string | null, details: string): Html {
  return html`<div class="grow">
    ${renderDetail(label)}
    <p class="title">${getFarmerDisplayName(farmer)}</p>
    ${renderDetail(details)}
  </div>`;
}

export function renderTag(text: string, tone: Tone): Html {
  return html`<span class="tag ${tone}">${text}</span>`;
}

export function renderNotice(text: string, tone: Tone): Html {
  return html`<p class="notice ${tone}">${text}</p>`;
}

export function renderTotalRow(label: HtmlValue, amount: HtmlValue): Html {
  return html`<div class="row"><span>${label}</span><span class="amount">${amount}</span></div>`;
}

/** Drawn in SVG for the same reason as the monogram. */
export function renderHighlightedTotal(label: string, amount: string): Html {
  return html`<svg class="highlight title" width="100%" height="52">
    <rect width="100%" height="52" rx="14" />
    <text x="16" y="33">${label}</text>
    <text x="100%" dx="-16" y="33" text-anchor="end">${amount}</text>
  </svg>`;
}
