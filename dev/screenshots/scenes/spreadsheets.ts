import type { Scene, SceneContext } from '../types';

function createFarmerFile({ sample }: SceneContext): string {
  const { email } = sample.accounts.consultant;
  return [
    'Dues on 31 March',
    'Farmer name,Mobile,Village,Crop,Consultant,Old dues,As on,Aadhaar seen',
    `Tukaram Jadhav,+91 98220 11234,Sangola,Pomegranate,${email},"₹12,500",31/03/2025,Yes`,
    `श्रीमती लक्ष्मीबाई विठ्ठलराव देशमुख,9822011235,पंढरपूर,द्राक्ष,${email},"1,24,670.50",15/01/2025,No`,
    'Sanjay Mane,9.87654E+09,Jat,Grape,,4000,31/03/2025,Yes',
    'Prakash Koli,9822011237,Atpadi,Guava,raju@example.com,"2,5",31/03/2025,Yes',
    'Meena Gaikwad,9822011238,Sangola,Pomegranate,,,,Yes',
    'Total,,,,,141195.50,,',
  ].join('\n');
}

async function openImport(steps: SceneContext, kind: 'Farmers' | 'Catalog'): Promise<void> {
  await steps.signIn();
  await steps.openTab(steps.t('tabs.More'));
  await steps.press(steps.t('more.import'));
  await steps.press(steps.t(`more.import${kind}`));
}

async function pickFile(steps: SceneContext, name: string, content: string): Promise<void> {
  await steps.queueSpreadsheet(name, content);
  await steps.press(steps.t('spreadsheets.choose.pickFile'));
}

export const scenes = [
  {
    name: 'import',
    async run(steps) {
      const { press, capture, waitForText, t } = steps;
      await openImport(steps, 'Farmers');
      await capture('choose');
      await pickFile(steps, 'Farmers 2025.csv', createFarmerFile(steps));
      await waitForText(t('spreadsheets.preview.openingBalances'));
      await capture('problems');
      await press(t('spreadsheets.preview.tabs.rows'), { role: 'radio' });
      await capture('rows');
      await press(t('spreadsheets.preview.tabs.columns'), { role: 'radio' });
      await capture('columns');
      await press(new RegExp(`^${t('spreadsheets.preview.column', { letter: 'A' })}`));
      await capture('field');
      await press(t('spreadsheets.fields.name'));
      await press(t('spreadsheets.farmers.import', { count: 3, value: '3' }));
      await capture('skip');
      await press(t('spreadsheets.skip.confirm'));
      await waitForText(t('spreadsheets.result.added'));
      await capture('result');
    },
  },
  {
    name: 'catalog',
    async run(steps) {
      const { press, capture, waitForText, stubRequests, holdRequests, restoreRequests, t } = steps;
      await openImport(steps, 'Catalog');
      await pickFile(steps, 'Price list.csv', 'Product\n"Neem oil\nSulphur');
      await waitForText('Price list.csv');
      await capture('refused');
      await pickFile(
        steps,
        'Price list.csv',
        'Medicine,Pack,Rate\nBoron 20,250 g,180\nZinc EDTA,,',
      );
      await waitForText(t('spreadsheets.preview.headerRow', { row: 1 }));
      await capture('unmapped');
      await press(new RegExp(`^${t('spreadsheets.preview.column', { letter: 'A' })}`));
      await press(t('spreadsheets.fields.product'));
      const importLabel = t('spreadsheets.catalog.import', { count: 2, value: '2' });
      await steps.findControl(importLabel);
      await press(t('spreadsheets.preview.tabs.rows'), { role: 'radio' });
      await stubRequests('/imports', 503);
      await press(importLabel);
      await capture('failed');
      await restoreRequests();
      await holdRequests('/sync/changes');
      await press(importLabel);
      await capture('progress');
    },
  },
  {
    name: 'checking',
    async run(steps) {
      await openImport(steps, 'Farmers');
      await steps.holdRequests('/imports');
      await pickFile(steps, 'Farmers 2025.csv', createFarmerFile(steps));
      await steps.capture();
    },
  },
  {
    name: 'export',
    async run({ signIn, openTab, press, setOnline, capture, t }) {
      await signIn();
      await openTab(t('tabs.More'));
      await press(t('more.export'));
      await capture();
      await setOnline(false);
      await press(t('spreadsheets.export.share'));
      await capture('offline');
    },
  },
] satisfies Scene[];
