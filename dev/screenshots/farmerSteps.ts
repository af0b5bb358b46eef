import type { SceneContext } from './types';

/** Opens Farmer Detail from the Farmers tab. The list is virtualised, so it searches first. */
export async function openFarmer(
  { openTab, fill, press, t }: SceneContext,
  farmer: { name: string },
): Promise<void> {
  await openTab(t('tabs.Farmers'));
  await fill(t('farmers.search'), farmer.name);
  await press(farmer.name, { role: 'button' });
}
