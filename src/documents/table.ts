import { html, type Html, type HtmlValue } from './html';

export interface Column {
  title: string;
  widthPercent: number;
  isNumeric?: boolean;
}

/** Each row holds one value per column. */
export function renderTable(columns: Column[], rows: HtmlValue[][]): Html {
  const alignments = columns.map((column) => column.isNumeric && 'numeric');
  const headerCells = columns.map(
    ({ title, widthPercent }, index) =>
      html`<th class="${alignments[index]}" width="${widthPercent}%">${title}</th>`,
  );
  const renderRow = (values: HtmlValue[]): Html =>
    html`<tr>
      ${values.map((value, index) => html`<td class="${alignments[index]}">${value}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}
