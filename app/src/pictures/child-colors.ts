import type { ChildColor } from '@snackbox/core/records/child';
import type { ColorScheme } from '../ui/colors';
import { useTheme } from '../ui/theme';

interface ChildShades {
  readonly main: string;
  readonly emptySlot: string;
}

export const CHILD_SHADES: Record<ColorScheme, Record<ChildColor, ChildShades>> = {
  light: {
    orange: { main: '#F2A65A', emptySlot: '#FBE3C8' },
    blue: { main: '#8CC2EC', emptySlot: '#DBECF9' },
    green: { main: '#9BCF84', emptySlot: '#E0F1D7' },
    pink: { main: '#F4A6C6', emptySlot: '#FCE2ED' },
    yellow: { main: '#F2D05E', emptySlot: '#FBF1CB' },
    purple: { main: '#BFA6EA', emptySlot: '#EBE3F9' },
    teal: { main: '#72CDC3', emptySlot: '#D4F0EC' },
    red: { main: '#F08A7E', emptySlot: '#FBDCD8' },
  },
  dark: {
    orange: { main: '#C9803A', emptySlot: '#5B3E21' },
    blue: { main: '#5B95C4', emptySlot: '#29425A' },
    green: { main: '#6CA356', emptySlot: '#314A28' },
    pink: { main: '#C8769A', emptySlot: '#5A3445' },
    yellow: { main: '#C4A437', emptySlot: '#574A1D' },
    purple: { main: '#9A80CB', emptySlot: '#43385C' },
    teal: { main: '#45A197', emptySlot: '#214945' },
    red: { main: '#D46F63', emptySlot: '#5E302B' },
  },
};

/** Has a contrast of at least 4.5:1 on every `main` shade of both schemes. */
export const TEXT_ON_CHILD_COLOR = '#1C1A19';

export function useChildShades(color: ChildColor): ChildShades {
  return CHILD_SHADES[useTheme().scheme][color];
}
