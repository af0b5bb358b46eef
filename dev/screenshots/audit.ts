import type { Page } from 'playwright-core';

import type { Language } from '@/domain/records';
import { i18n } from '@/i18n';

const MIN_TOUCH_TARGET = 48;

export interface Findings {
  /** These fail the run. */
  errors: string[];
  warnings: string[];
}

interface Control {
  role: string | null;
  label: string;
  width: number;
  height: number;
  html: string;
}

/** The part of React's fiber that holds hitSlop, which react-native-web leaves out of the DOM. */
interface Fiber {
  return: Fiber | null;
  type: unknown;
  memoizedProps?: { hitSlop?: number | Record<'top' | 'bottom' | 'left' | 'right', number> };
}

export async function auditPage(page: Page, language: Language): Promise<Findings> {
  const controls = await page.evaluate(listControls);
  const lines = (await page.locator('body').innerText()).split('\n');
  const untranslatedTexts = listUntranslatedTexts(language);

  return {
    errors: [
      ...((await page.evaluate(isPageStyled)) ? [] : ['The page lacks its stylesheet or fonts.']),
      ...controls.filter(({ role }) => !role).map(({ html }) => `Control without a role: ${html}`),
      ...controls.filter(({ label }) => !label).map(({ html }) => `Unlabelled control: ${html}`),
      ...lines
        .filter((line) => untranslatedTexts.includes(line) || /\{\{\w+\}\}/.test(line))
        .map((line) => `Missing translation or interpolation value: "${line}"`),
    ],
    warnings: controls
      .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_TARGET)
      .map(({ label, width, height }) => `Touch target of ${width} x ${height} dp: "${label}"`),
  };
}

/** Returns the English texts that i18next shows because `language` lacks their keys. */
function listUntranslatedTexts(language: Language, path: string[] = []): string[] {
  const getEntry = (code: Language): unknown =>
    i18n.getResource(code, 'translation', path.join('.'));
  const english = getEntry('en');
  if (typeof english === 'string') return getEntry(language) === undefined ? [english] : [];
  return Object.keys(english ?? {}).flatMap((key) =>
    listUntranslatedTexts(language, [...path, key]),
  );
}

/** Runs in the page. */
function isPageStyled(): boolean {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.className = 'flex-1';
  const hasTailwind = getComputedStyle(probe).flexGrow === '1';
  probe.remove();
  const fonts = [...document.fonts];
  return hasTailwind && fonts.some((font) => /Mukta/.test(font.family) && font.status === 'loaded');
}

/** Runs in the page. react-native-web gives each enabled Pressable tabindex="0". */
function listControls(): Control[] {
  // Icons are glyphs in Unicode's private use areas.
  const iconGlyphs = /\p{Private_Use}/gu;

  function getHitSlop(element: Element): { x: number; y: number } {
    const key = Object.keys(element).find((name) => name.startsWith('__reactFiber$'));
    let fiber = key ? (Reflect.get(element, key) as Fiber).return : null;
    // The search ends at the parent's DOM element, whose type is its tag name.
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const slop = fiber.memoizedProps?.hitSlop;
      if (typeof slop === 'number') return { x: 2 * slop, y: 2 * slop };
      if (slop) {
        return { x: (slop.left ?? 0) + (slop.right ?? 0), y: (slop.top ?? 0) + (slop.bottom ?? 0) };
      }
    }
    return { x: 0, y: 0 };
  }

  return [...document.querySelectorAll<HTMLElement>('[tabindex="0"], button, input, textarea')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .map((element) => {
      const isInput = element.matches('input, textarea');
      // A field's frame is what the user sees and aims at.
      const box = ((isInput && element.parentElement) || element).getBoundingClientRect();
      const slop = getHitSlop(element);
      return {
        role: element.getAttribute('role') ?? (element.matches('div') ? null : element.tagName),
        label: (element.ariaLabel ?? element.innerText).replace(iconGlyphs, '').trim().slice(0, 40),
        width: Math.round(box.width + slop.x),
        height: Math.round(box.height + slop.y),
        html: element.outerHTML.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200),
      };
    });
}
