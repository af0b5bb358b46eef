import { fireEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { openSignedInApp, type TestApp } from './app';
import type { TestAccount } from './clinic';
import type { TestDevice } from './device';
import { openMoreRow } from './moreScreens';

async function openAppAtRow(
  rowName: string,
  account: TestAccount,
  device?: TestDevice,
): Promise<TestApp> {
  const app = await openSignedInApp(account, device);
  await openMoreRow(app, rowName);
  return app;
}

export function openCatalog(account: TestAccount, device?: TestDevice): Promise<TestApp> {
  return openAppAtRow('Catalog', account, device);
}

export function openClinicSettings(account: TestAccount, device?: TestDevice): Promise<TestApp> {
  return openAppAtRow('Clinic settings', account, device);
}

/** Pulls down the list of the screen on top. */
export function pullToRefresh(app: TestApp): void {
  const control = app.UNSAFE_getAllByType(RefreshControl).at(-1);
  if (control === undefined) throw new Error('No screen has a RefreshControl.');
  fireEvent(control, 'refresh');
}
