import type { AccountKey } from '../clinics';
import type { Scene, SceneContext } from '../types';

async function openCatalog(steps: SceneContext, account?: AccountKey): Promise<void> {
  await steps.signIn(account);
  await steps.openTab(steps.t('tabs.More'));
  await steps.press(steps.t('catalog.title'));
}

export const scenes = [
  {
    name: 'tree',
    async run(steps) {
      const { press, fill, capture, t, sample } = steps;
      await openCatalog(steps);
      await press(new RegExp(`^${sample.products.neemOil.productName}, `));
      await capture();
      await fill(t('catalog.search'), sample.products.imidacloprid.productName);
      await capture('search');
      await fill(t('catalog.search'), 'xyzzy');
      await capture('no-results');
      await press(t('common.moreActions'));
      await capture('menu');
    },
  },
  {
    name: 'edit',
    async run(steps) {
      const { press, fill, capture, setOnline, t, sample } = steps;
      const { productName, name, variantLabel } = sample.products.copper;
      await openCatalog(steps);
      await setOnline(false);
      await fill(t('catalog.search'), productName);
      await press(t('catalog.menu.subProduct', { name }));
      await capture('menu');
      await press(t('common.edit'));
      await press(t('catalog.intervals.add'));
      await press(t('common.save'));
      await capture('intervals');
      await press(t('common.close'));
      await press(t('common.discard'));
      await press(t('catalog.menu.variant', { name: variantLabel }));
      await press(t('common.edit'));
      await capture('variant');
      await press(t('common.close'));
      await press(t('catalog.menu.product', { name: productName }));
      await press(t('common.edit'));
      await capture('product');
      await press(t('common.close'));
      await press(t('catalog.menu.product', { name: productName }));
      await press(t('catalog.deactivate.action'));
      await capture('deactivate');
      await press(t('catalog.deactivate.action'));
      await capture('offline');
    },
  },
  {
    name: 'new-product',
    async run(steps) {
      const { press, capture, t } = steps;
      await openCatalog(steps);
      await press(t('catalog.add.product'));
      await capture('form', { isFullHeight: true });
      await press(t('common.save'));
      await capture('errors');
    },
  },
  {
    name: 'consultant',
    async run(steps) {
      await openCatalog(steps, 'consultant');
      await steps.press(new RegExp(`^${steps.sample.products.neemOil.productName}, `));
      await steps.capture();
    },
  },
  {
    name: 'empty',
    async run(steps) {
      await openCatalog(steps, 'emptyAdmin');
      await steps.capture();
    },
  },
] satisfies Scene[];
