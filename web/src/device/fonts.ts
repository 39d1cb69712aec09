import { FONT_FILES } from '@snackbox/app/src/ui/font-files';

/** Starts the downloads. Nothing waits for them: a browser redraws text when its font arrives. */
export function registerFonts(): void {
  const fontFaces = Object.entries(FONT_FILES).map(
    ([family, url]) => new FontFace(family, `url("${url}")`),
  );
  for (const fontFace of fontFaces) document.fonts.add(fontFace);
  void Promise.allSettled(fontFaces.map((fontFace) => fontFace.load()));
}
