import type { ReactNode } from 'react';
import { Drawing } from './drawing';
import type { SymbolName } from './lazy-drawings';
import { usePictureSources } from './picture-sources';

interface SymbolPictureProps {
  readonly name: SymbolName;
  readonly size: number;
}

export function SymbolPicture({ name, size }: SymbolPictureProps): ReactNode {
  const drawing = usePictureSources().symbolDrawings[name];
  return <Drawing data={drawing} size={size} />;
}
