import { setTimeout as sleep } from 'node:timers/promises';

import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';

import type { AccountKey, Sample } from './clinics';
import type { ControlOptions, Label, Role, SceneState, Steps } from './types';

export const STEP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;
const QUIET_PERIOD_MS = 200;
/** A held request keeps the app busy, so the wait for idleness then ends sooner. */
const HELD_IDLE_TIMEOUT_MS = 6_000;
const PRESSABLE_ROLES: Role[] = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];
const INPUT_ROLES: Role[] = ['textbox', 'searchbox'];

export function createSteps(page: Page, sample: Sample, t: TFunction, state: SceneState): Steps {
  const waitUntilIdle = (): Promise<void> =>
    waitUntilPageIsIdle(page, state.hasHeldRequests ? HELD_IDLE_TIMEOUT_MS : STEP_TIMEOUT_MS);
  const findText = (text: Label): Locator =>
    page.getByText(text).and(page.locator(':not([aria-hidden="true"] *):visible')).first();

  async function findByRoles(roles: Role[], label: Label, options: ControlOptions = {}) {
    await waitUntilIdle();
    const deadline = Date.now() + STEP_TIMEOUT_MS;
    while (Date.now() < deadline) {
      for (const exact of [true, false]) {
        const control = (options.role ? [options.role] : roles)
          .map((role) => page.getByRole(role, { name: label, exact }))
          .reduce((union, locator) => union.or(locator))
          .nth(options.index ?? 0);
        if ((await control.count()) > 0) return control;
      }
      await sleep(POLL_INTERVAL_MS);
    }
    const tree = await page.locator('body').ariaSnapshot();
    throw new Error(`No control has the label "${label}". The page has:\n${tree}`);
  }

  async function press(label: Label, options?: ControlOptions): Promise<void> {
    await (await findByRoles(PRESSABLE_ROLES, label, options)).click();
  }

  async function submitSignIn(accountKey: AccountKey = 'admin'): Promise<void> {
    const { email, password } = sample.accounts[accountKey];
    await page.getByLabel(t('auth.email'), { exact: true }).fill(email);
    await page.getByLabel(t('auth.password'), { exact: true }).fill(password);
    await page.getByRole('button', { name: t('auth.signIn'), exact: true }).click();
  }

  return {
    submitSignIn,
    async signIn(accountKey) {
      await submitSignIn(accountKey);
      await page.getByRole('tab').first().waitFor();
      await waitUntilIdle();
    },
    findControl: (label, options) =>
      findByRoles([...PRESSABLE_ROLES, ...INPUT_ROLES], label, options),
    press,
    openTab: (label) => press(label, { role: 'tab' }),
    fill: async (label, text, options) =>
      (await findByRoles(INPUT_ROLES, label, options)).fill(text),
    waitForText: (text) => findText(text).waitFor(),
    async scrollToText(text) {
      await waitUntilIdle();
      await findText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
    },
    async scrollBy(pixels) {
      await waitUntilIdle();
      await scrollTallestView(page, pixels);
    },
    waitUntilIdle,
  };
}

/** Returns the height of the content that is outside the view. */
export function scrollTallestView(page: Page, pixels: number): Promise<number> {
  return page.evaluate((distance) => {
    const [view] = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      // A RefreshControl wraps its ScrollView in a view of the same height that does not scroll.
      .sort(
        (first, second) =>
          second.clientHeight - first.clientHeight || second.scrollHeight - first.scrollHeight,
      );
    if (!view) return 0;
    view.scrollTop += distance;
    return view.scrollHeight - view.clientHeight;
  }, pixels);
}

/** Idle means no query, request, image load, finite animation or DOM change for a quiet period. */
function waitUntilPageIsIdle(page: Page, idleTimeoutMs: number): Promise<void> {
  return page.evaluate(
    async ({ quietPeriodMs, timeoutMs }) => {
      const deadline = Date.now() + timeoutMs;
      let lastActivityTime = Date.now();
      const observer = new MutationObserver(() => (lastActivityTime = Date.now()));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });

      const isFinite = (animation: Animation): boolean =>
        animation.effect?.getComputedTiming().iterations !== Infinity;
      const isBusy = (): boolean =>
        window.device.pendingTaskCount > 0 ||
        document.fonts.status === 'loading' ||
        [...document.images].some((image) => !image.complete) ||
        document.getAnimations().some((item) => item.playState === 'running' && isFinite(item));

      do {
        await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 20)));
        if (isBusy()) lastActivityTime = Date.now();
      } while (Date.now() - lastActivityTime < quietPeriodMs && Date.now() < deadline);
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: idleTimeoutMs },
  );
}
