export interface FontFace {
  family: string;
  weight: number;
  /** The bytes of a TrueType file. */
  base64: string;
}

/** With `swap`, a web view that prints before it has decoded a font uses the fallback font. */
function createFontFaceRule({ family, weight, base64 }: FontFace): string {
  return `@font-face {
    font-family: ${family};
    font-weight: ${weight};
    font-display: swap;
    src: url(data:font/ttf;base64,${base64});
  }`;
}

/** Fonts that expo-font loaded do not reach the print page, which reads only data: URIs. */
export function embedFontFaces(html: string, fontFaces: FontFace[]): string {
  const rules = fontFaces.map(createFontFaceRule).join('');
  return html.replace('</head>', `<style>${rules}</style></head>`);
}
