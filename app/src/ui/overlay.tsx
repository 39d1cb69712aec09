import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import type { ColorName } from './colors';
import { layoutStyles } from './layout';
import { SafeArea } from './screen';
import { useTheme } from './theme';

interface OverlayProps {
  readonly label: string;
  readonly background?: ColorName;
  /** Called for Android's back button and the Escape key. */
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Covers the screen and holds the focus while it is mounted. */
export function Overlay({
  label,
  background = 'background',
  onClose,
  children,
}: OverlayProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[layoutStyles.fill, { backgroundColor: colors[background] }]}>
        <SafeArea>{children}</SafeArea>
      </View>
    </Modal>
  );
}
