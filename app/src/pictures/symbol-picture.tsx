import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Drawing } from './drawing';
import type { SymbolName } from './lazy-drawings';
import { usePictureSources } from './picture-sources';

interface SymbolPictureProps {
  readonly name: SymbolName;
  readonly size: number;
  readonly style?: ViewStyle;
}

export function SymbolPicture({ name, size, style }: SymbolPictureProps): ReactNode {
  const drawing = usePictureSources().symbolDrawings[name];
  return <Drawing data={drawing} size={size} style={style} />;
}
