import bear from '@iconify/icons-noto/bear';
import butterfly from '@iconify/icons-noto/butterfly';
import catFace from '@iconify/icons-noto/cat-face';
import cowFace from '@iconify/icons-noto/cow-face';
import dogFace from '@iconify/icons-noto/dog-face';
import fox from '@iconify/icons-noto/fox';
import frog from '@iconify/icons-noto/frog';
import hamster from '@iconify/icons-noto/hamster';
import koala from '@iconify/icons-noto/koala';
import ladyBeetle from '@iconify/icons-noto/lady-beetle';
import lion from '@iconify/icons-noto/lion';
import monkeyFace from '@iconify/icons-noto/monkey-face';
import mouseFace from '@iconify/icons-noto/mouse-face';
import octopus from '@iconify/icons-noto/octopus';
import owl from '@iconify/icons-noto/owl';
import panda from '@iconify/icons-noto/panda';
import penguin from '@iconify/icons-noto/penguin';
import pigFace from '@iconify/icons-noto/pig-face';
import rabbitFace from '@iconify/icons-noto/rabbit-face';
import spoutingWhale from '@iconify/icons-noto/spouting-whale';
import tRex from '@iconify/icons-noto/t-rex';
import tigerFace from '@iconify/icons-noto/tiger-face';
import turtle from '@iconify/icons-noto/turtle';
import unicorn from '@iconify/icons-noto/unicorn';
import type { AvatarKey } from '@snackbox/core/records/child';
import type { DrawingData } from './drawing';

export const AVATAR_DRAWINGS: Readonly<Record<AvatarKey, DrawingData>> = {
  bear,
  butterfly,
  'cat-face': catFace,
  'cow-face': cowFace,
  'dog-face': dogFace,
  fox,
  frog,
  hamster,
  koala,
  'lady-beetle': ladyBeetle,
  lion,
  'monkey-face': monkeyFace,
  'mouse-face': mouseFace,
  octopus,
  owl,
  panda,
  penguin,
  'pig-face': pigFace,
  'rabbit-face': rabbitFace,
  'spouting-whale': spoutingWhale,
  't-rex': tRex,
  'tiger-face': tigerFace,
  turtle,
  unicorn,
};
