import { render, screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services/types';

import { registerCleanup } from './cleanup';
import type { TestAccount } from './clinic';
import type { TestDevice } from './device';
import { fillField, press, pressTab, type Queries } from './interactions';
import { openTestPhone } from './phone';

/** Testing Library's queries and the interactions, limited to one app. */
export interface TestApp extends Queries {
  device: TestDevice;
  press(name: string | RegExp): Promise<void>;
  pressTab(name: string | RegExp): Promise<void>;
  fillField(label: string | RegExp, text: string): Promise<void>;
  /** Kills the process and launches the app again on the same device. */
  restart(): void;
}

interface RunningApp {
  testId: string;
  services: Services;
  launchCount: number;
}

const runningApps: RunningApp[] = [];

// Testing Library fires events only in its latest tree, so all apps of a test share one.
function createAppTree(): ReactElement {
  return (
    <View>
      {runningApps.map(({ testId, services, launchCount }) => (
        <View key={testId} testID={testId}>
          <App key={launchCount} services={services} />
        </View>
      ))}
    </View>
  );
}

/** Launches the real App on `device`. A test may launch it on several devices. */
export function renderApp(device: TestDevice): TestApp {
  const app = { testId: `app-${runningApps.length}`, services: device.services, launchCount: 0 };
  runningApps.push(app);
  if (runningApps.length === 1) {
    render(createAppTree());
    registerCleanup(() => void runningApps.splice(0));
  } else {
    screen.rerender(createAppTree());
  }

  const queries = within(screen.getByTestId(app.testId));
  return {
    ...queries,
    device,
    press: (name) => press(name, queries),
    pressTab: (name) => pressTab(name, queries),
    fillField: (label, text) => fillField(label, text, queries),
    restart() {
      device.restart();
      app.services = device.services;
      app.launchCount += 1;
      screen.rerender(createAppTree());
    },
  };
}

function waitForTabs(app: TestApp): Promise<unknown> {
  return app.findAllByRole('tab');
}

/** Signs in on the Sign In screen. The first sync may still be running when this resolves. */
export async function signIn(app: TestApp, account: TestAccount): Promise<void> {
  await app.fillField('Email', account.email);
  await app.fillField('Password', account.password);
  await app.press('Sign in');
  await waitForTabs(app);
}

/** Launches the app on a device where `account` is signed in and has pulled every record. */
export async function openSignedInApp(account: TestAccount, device?: TestDevice): Promise<TestApp> {
  const phone = await openTestPhone(account, { device });
  phone.device.restart();
  const app = renderApp(phone.device);
  await waitForTabs(app);
  return app;
}
