import type { TestApp } from './app';
import { openMoreRow } from './moreScreens';

/** Opens an import screen from the More tab and picks a file. */
export async function pickImportFile(
  app: TestApp,
  content: string | Uint8Array,
  action: 'Import farmers' | 'Import the catalog' = 'Import farmers',
): Promise<void> {
  await openMoreRow(app, 'Import from a spreadsheet');
  await app.press(action);
  const name = typeof content === 'string' ? 'Rows.csv' : 'Rows.xlsx';
  app.device.documentPicker.queueFile(name, content);
  await app.press('Choose a file');
}
