import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';

import type { Language } from '@/domain/records';

import type { ImagePickerScript, ShareRecord } from '../preview/device';
import type { MemberClient } from '../sample-data/client';
import type { TestServerControls } from '../scripts/testServerControls';
import type { AccountKey, Sample } from './clinics';

export type Label = string | RegExp;
export type Role = Parameters<Page['getByRole']>[0];

export interface ControlOptions {
  role?: Role;
  /** Selects among several matches. The default is the first. */
  index?: number;
}

/** Each step first waits until the app is idle. */
export interface Steps {
  /** Signs in on the Sign In screen and waits for the first sync. The default is "admin". */
  signIn(account?: AccountKey): Promise<void>;
  /** Like signIn, but does not wait for the tabs. */
  submitSignIn(account?: AccountKey): Promise<void>;
  /** Prefers a control whose label equals `label` to one whose label contains it. */
  findControl(label: Label, options?: ControlOptions): Promise<Locator>;
  press(label: Label, options?: ControlOptions): Promise<void>;
  openTab(label: Label): Promise<void>;
  fill(label: Label, text: string, options?: ControlOptions): Promise<void>;
  waitForText(text: Label): Promise<void>;
  scrollToText(text: Label): Promise<void>;
  /** Scrolls the screen's tallest scroll view down. */
  scrollBy(pixels: number): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

export interface DeviceSteps {
  setOnline(isOnline: boolean): Promise<void>;
  setWhatsAppInstalled(isInstalled: boolean): Promise<void>;
  advanceClock(durationMs: number): Promise<void>;
  /** Scripts the next date picker with YYYY-MM-DD, or the next time picker with HH:mm. */
  queueDate(value: string): Promise<void>;
  queueImages(script: ImagePickerScript): Promise<void>;
  queueSpreadsheet(name: string, content: string | Uint8Array): Promise<void>;
  getShares(): Promise<ShareRecord[]>;
  /** Answers the app's requests whose path starts with pathPrefix. */
  stubRequests(pathPrefix: string, status: number, body?: object): Promise<void>;
  /** Leaves the app's requests whose path starts with pathPrefix unanswered. */
  holdRequests(pathPrefix: string): Promise<void>;
  /** Ends stubRequests and holdRequests. */
  restoreRequests(): Promise<void>;
  /** Makes the SQL statements that match `pattern` fail as on a full disk. Null ends the fault. */
  failStatements(pattern: RegExp | null): Promise<void>;
  restartApp(): Promise<void>;
}

/** What the device steps change and the other steps read. */
export interface SceneState {
  hasHeldRequests: boolean;
}

export interface CaptureOptions {
  /** Grows the viewport until the scrolling content fits. */
  isFullHeight?: boolean;
}

export interface SceneContext extends Steps, DeviceSteps {
  page: Page;
  t: TFunction;
  language: Language;
  sample: Sample;
  /** Returns the API as that member, like a second phone. */
  connectAs(account: AccountKey): Promise<MemberClient>;
  /** Returns the server's controls, such as readMail. */
  getServer(): TestServerControls;
  /** Checks the page and writes <feature>-<scene>[-<suffix>].<language>.png. */
  capture(suffix?: string, options?: CaptureOptions): Promise<void>;
}

/** Each file in scenes/ exports `scenes`, an array of these. A scene starts signed out on a new phone. */
export interface Scene {
  name: string;
  /** Console errors that the scene provokes on purpose. */
  expectedErrors?: RegExp[];
  run(context: SceneContext): Promise<void>;
}
