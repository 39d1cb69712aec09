// The drawings that the child picker does not need. Only ever loaded with `import()`.
import crescentMoon from '@iconify/icons-noto/crescent-moon';
import partyPopper from '@iconify/icons-noto/party-popper';
import sparkles from '@iconify/icons-noto/sparkles';
import star from '@iconify/icons-noto/star';
import sun from '@iconify/icons-noto/sun';

export { FOOD_DRAWINGS } from './food-drawings';

export const SYMBOL_DRAWINGS = { crescentMoon, partyPopper, sparkles, star, sun };

export type SymbolName = keyof typeof SYMBOL_DRAWINGS;
