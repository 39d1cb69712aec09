import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { AvatarKey, ChildColor } from '@snackbox/core/records/child';

export const COLOR_NAMES: Readonly<Record<ChildColor, MessageDescriptor>> = {
  orange: msg`Orange`,
  blue: msg`Blue`,
  green: msg`Green`,
  pink: msg`Pink`,
  yellow: msg`Yellow`,
  purple: msg`Purple`,
  teal: msg`Turquoise`,
  red: msg`Red`,
};

export const AVATAR_NAMES: Readonly<Record<AvatarKey, MessageDescriptor>> = {
  fox: msg`Fox`,
  't-rex': msg`Dinosaur`,
  unicorn: msg`Unicorn`,
  panda: msg`Panda`,
  'dog-face': msg`Dog`,
  'cat-face': msg`Cat`,
  'mouse-face': msg`Mouse`,
  hamster: msg`Hamster`,
  'rabbit-face': msg`Rabbit`,
  bear: msg`Bear`,
  koala: msg`Koala`,
  'tiger-face': msg`Tiger`,
  lion: msg`Lion`,
  'cow-face': msg`Cow`,
  'pig-face': msg`Pig`,
  frog: msg`Frog`,
  'monkey-face': msg`Monkey`,
  penguin: msg`Penguin`,
  owl: msg`Owl`,
  turtle: msg`Turtle`,
  octopus: msg`Octopus`,
  'spouting-whale': msg`Whale`,
  butterfly: msg`Butterfly`,
  'lady-beetle': msg`Ladybird`,
};
