import { createTint, getLegibleColor, getTextColorOn } from '@/domain/colors';
import { colors } from '@/theme/tokens';

import { html, type Html } from './html';

/** iOS prints no backgrounds, so text on one is dark and every tinted box also has a border. */
export function renderStyles(brandColor: string): Html {
  return html`<style>
    :root {
      --brand: ${brandColor};
      --brand-text: ${getLegibleColor(brandColor)};
      --brand-contrast: ${getTextColorOn(brandColor)};
      --brand-tint: ${createTint(brandColor)};
      --text: ${colors.foreground};
      --secondary: ${colors.secondary};
      --outline: ${colors.outline};
      --danger: ${colors.danger};
      --danger-tint: ${colors['danger-tint']};
      --warning: ${colors.warning};
      --warning-tint: ${colors['warning-tint']};
    }
    @page {
      size: A4;
      margin: 36pt;
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    body {
      color: var(--text);
      font:
        17px/1.4 Mukta,
        'Noto Sans',
        Roboto,
        -apple-system,
        'Noto Sans Devanagari',
        'Kohinoor Devanagari',
        sans-serif;
      overflow-wrap: anywhere;
      padding: 0 1px;
      /* Mukta's space is so narrow that "1 L" would read as "1L". */
      word-spacing: 0.08em;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    /* Holds the footer at the foot of a short page. A ratio holds at each platform's print scale. */
    main {
      aspect-ratio: 523 / 705;
    }
    h1 {
      color: var(--brand-text);
      font-size: 26px;
      line-height: 1.35;
    }
    h2 {
      break-after: avoid;
      font-size: 19px;
      margin: 20px 0 6px;
    }
    small {
      color: var(--secondary);
      display: block;
      font-size: 15px;
      font-weight: 400;
    }
    header {
      border-bottom: 4px solid var(--brand);
      margin-bottom: 18px;
      padding-bottom: 16px;
    }
    footer {
      break-before: avoid;
      border-top: 1px solid var(--outline);
      margin-top: 32px;
      padding-top: 10px;
    }
    table {
      border-collapse: collapse;
      width: 100%;
    }
    th,
    td {
      border-bottom: 1px solid var(--outline);
      padding: 7px 10px;
      text-align: left;
      vertical-align: top;
    }
    th {
      background: var(--brand-tint);
      color: var(--brand-text);
      font-size: 16px;
      vertical-align: baseline;
    }
    tr,
    .row,
    .unbroken {
      break-inside: avoid;
      page-break-inside: avoid;
    }
    .row {
      align-items: center;
      display: flex;
      gap: 16px;
      justify-content: space-between;
    }
    .row.top {
      align-items: flex-start;
    }
    .grow {
      flex: 1;
    }
    .aside {
      flex: none;
      max-width: 42%;
    }
    .end {
      text-align: right;
    }
    .numeric {
      text-align: right;
      white-space: nowrap;
    }
    .schedule {
      margin-bottom: 8px;
      table-layout: fixed;
    }
    .schedule .date {
      color: var(--text);
      font-size: 17px;
    }
    .section {
      margin-top: 20px;
    }
    .multiline {
      white-space: pre-line;
    }
    .title {
      font-size: 21px;
      font-weight: 700;
    }
    .caption {
      margin-top: 6px;
    }
    .logo {
      flex: none;
      height: 68px;
      max-width: 150px;
      object-fit: contain;
    }
    .brand {
      background: var(--brand-tint);
      color: var(--brand-text);
    }
    .warning {
      background: var(--warning-tint);
      color: var(--warning);
    }
    .danger {
      background: var(--danger-tint);
      color: var(--danger);
    }
    .tag {
      border: 1px solid;
      border-radius: 14px;
      display: inline-block;
      font-size: 15px;
      font-weight: 700;
      margin-top: 4px;
      padding: 1px 12px;
    }
    .notice {
      border: 1px solid;
      border-radius: 8px;
      font-size: 15px;
      font-weight: 700;
      margin-top: 14px;
      padding: 6px 12px;
    }
    td .notice {
      margin-top: 4px;
      padding: 3px 8px;
    }
    .badge {
      border: 1px solid var(--outline);
      border-radius: 14px;
      padding: 8px 18px;
      text-align: center;
    }
    .badge small {
      color: inherit;
    }
    .totals {
      margin-left: auto;
      width: 52%;
    }
    .totals .row {
      padding: 4px 0;
    }
    .totals .highlight {
      display: block;
      margin: 10px 0 4px;
    }
    .highlight rect {
      fill: var(--brand);
    }
    .highlight text {
      fill: var(--brand-contrast);
    }
    .amount {
      flex: none;
    }
    .upi {
      border: 1px solid var(--outline);
      border-radius: 16px;
      padding: 4px 4px 12px;
      text-align: center;
      width: 220px;
    }
    .upi img {
      display: block;
      height: 200px;
      margin: 0 auto;
      width: 200px;
    }
  </style>`;
}
