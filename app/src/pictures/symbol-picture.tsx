import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Drawing } from './drawing';
import type { SymbolName } from './lazy-drawings';
import { usePictureSources } from './picture-sources';

interface SymbolPictureProps {
  readonly name: SymbolName;
  readonly size: number;
}

export function SymbolPicture({ name, size }: SymbolPictureProps): ReactNode {
  const drawing = usePictureSources().symbolDrawings[name];
  return drawing ? (
    <Drawing data={drawing} size={size} />
  ) : (
    <View style={{ width: size, height: size }} />
  );
}
