import { createContext, useContext } from 'react';
import type { DrawingData } from './drawing';
import type { SymbolName } from './lazy-drawings';

export interface PictureSources {
  /** Both tables are empty until the drawings have loaded. */
  readonly foodDrawings: Readonly<Partial<Record<string, DrawingData>>>;
  readonly symbolDrawings: Readonly<Partial<Record<SymbolName, DrawingData>>>;
  /** Resolves to the photo's JPEG in base64. Rejects while the photo is not available. */
  readonly loadPhoto: (hash: string) => Promise<string>;
}

export const PictureSourcesContext = createContext<PictureSources | null>(null);

export function usePictureSources(): PictureSources {
  const sources = useContext(PictureSourcesContext);
  if (!sources) throw new Error('usePictureSources must be called inside <PictureSourcesContext>');
  return sources;
}
