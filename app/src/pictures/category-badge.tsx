import type { Category } from '@snackbox/core/records/snack';
import { memo, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { getDecorationProps } from '../ui/decoration-props';

const LINE_COLOR = '#3A332D';

interface BadgeDesign {
  readonly color: string;
  /** SVG path data in a 24 × 24 view box. */
  readonly shape: string;
  readonly pattern: string;
  readonly patternWidth: number;
}

// Each category has its own shape and its own pattern, so badges differ in greyscale too.
const BADGE_DESIGNS: Record<Category, BadgeDesign> = {
  fruit: {
    color: '#F6A69E',
    shape: 'M12 2a10 10 0 1 0 0 20a10 10 0 1 0 0-20z',
    pattern:
      'M12 6.5h.01M7.2 9.2h.01M16.8 9.2h.01M12 12h.01M7.2 14.8h.01M16.8 14.8h.01M12 17.5h.01',
    patternWidth: 2.2,
  },
  vegetable: {
    color: '#A5D796',
    shape: 'M12 2L22.5 21h-21z',
    pattern: 'M8 9.5V21M12 3v18M16 9.5V21',
    patternWidth: 1.1,
  },
  sandwich: {
    color: '#E8C08F',
    shape: 'M5.5 3h13Q21 3 21 5.5v13Q21 21 18.5 21h-13Q3 21 3 18.5v-13Q3 3 5.5 3z',
    pattern: 'M3 7.5h18M3 12h18M3 16.5h18',
    patternWidth: 1.1,
  },
  dairy: { color: '#CFE2FA', shape: 'M2 19C2 0.5 22 0.5 22 19z', pattern: '', patternWidth: 0 },
  grain: {
    color: '#F7D977',
    shape: 'M12 1.5L22.5 12L12 22.5L1.5 12z',
    pattern: 'M8 5.5v13M12 2v20M16 5.5v13M5.5 8h13M2 12h20M5.5 16h13',
    patternWidth: 0.8,
  },
  treat: {
    color: '#F3AED6',
    shape: 'M12 21.5C-5 10.5 5-2 12 6.5C19-2 29 10.5 12 21.5z',
    pattern: 'M2.8 11.5L9.8 4.5M5.2 15.5L17 3.7M8.6 18.6L21 6.2',
    patternWidth: 1.1,
  },
  drink: {
    color: '#8FD6E8',
    shape: 'M12 1.5C15 6 20 10 20 14.5a8 8 0 0 1-16 0C4 10 9 6 12 1.5z',
    pattern:
      'M6 9.5q1.5 2 3 0t3 0t3 0t3 0M4.5 14q1.9 2 3.75 0t3.75 0t3.75 0t3.75 0M6 18q1.5 2 3 0t3 0t3 0t3 0',
    patternWidth: 1,
  },
  other: {
    color: '#CDBDF0',
    shape: 'M7 3h10l5.5 9L17 21H7l-5.5-9z',
    pattern:
      'M8 7.5h1v1H8zM15 7.5h1v1h-1zM11.5 11.5h1v1h-1zM8 15.5h1v1H8zM15 15.5h1v1h-1zM4.5 11.5h1v1h-1zM18.5 11.5h1v1h-1z',
    patternWidth: 2.2,
  },
};

interface CategoryBadgeProps {
  readonly category: Category;
  readonly size: number;
  readonly style?: ViewStyle;
}

export const CategoryBadge = memo(function CategoryBadge({
  category,
  size,
  style,
}: CategoryBadgeProps): ReactNode {
  const { color, shape, pattern, patternWidth } = BADGE_DESIGNS[category];
  return (
    <Svg {...getDecorationProps(size, style)} viewBox="0 0 24 24">
      <Path d={shape} fill={color} stroke={LINE_COLOR} strokeWidth={1.5} strokeLinejoin="round" />
      <Path
        d={pattern}
        fill="none"
        stroke={LINE_COLOR}
        strokeWidth={patternWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
});
