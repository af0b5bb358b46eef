import { LANGUAGES } from '@/domain/records';

export interface BundleContents {
  /** The path of each module and asset, relative to the project. */
  paths: string[];
  /** The text of the app's own modules. */
  appSource: string;
}

const DEVELOPMENT_PATH = /^(dev|tests|bench)\/|^src\/.*\.test\.tsx?$/;
const FONT_NAME = /([^/]+)\.[ot]tf$/;
const LOCALE_LANGUAGE = /\/(?:locales?|locale-data)\/([a-z]{2,3})(?:[-_][\w-]+)?(?:\.\w+$|\/)/;
// zod's entry point re-exports all of its locales, and Metro does not remove unused exports.
const ZOD_DIRECTORY = 'node_modules/zod/';

function isUnusedFont(path: string, appSource: string): boolean {
  const fontName = FONT_NAME.exec(path)?.[1];
  return fontName !== undefined && !new RegExp(`\\b${fontName}\\b`).test(appSource);
}

function isUnusedLocale(path: string): boolean {
  const language = LOCALE_LANGUAGE.exec(path)?.[1];
  if (language === undefined || path.startsWith(ZOD_DIRECTORY)) return false;
  return !LANGUAGES.some((appLanguage) => appLanguage === language);
}

/** Returns one message for each file that a release must not contain. */
export function findBundleViolations({ paths, appSource }: BundleContents): string[] {
  return paths.flatMap((path) => {
    if (DEVELOPMENT_PATH.test(path)) return `Development file: ${path}`;
    if (isUnusedFont(path, appSource)) return `Unused font or icon family: ${path}`;
    if (isUnusedLocale(path)) return `Unused locale: ${path}`;
    return [];
  });
}
