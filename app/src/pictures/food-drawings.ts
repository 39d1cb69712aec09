import avocado from '@iconify/icons-noto/avocado';
import baguetteBread from '@iconify/icons-noto/baguette-bread';
import banana from '@iconify/icons-noto/banana';
import bellPepper from '@iconify/icons-noto/bell-pepper';
import beverageBox from '@iconify/icons-noto/beverage-box';
import blueberries from '@iconify/icons-noto/blueberries';
import bread from '@iconify/icons-noto/bread';
import broccoli from '@iconify/icons-noto/broccoli';
import candy from '@iconify/icons-noto/candy';
import carrot from '@iconify/icons-noto/carrot';
import cheeseWedge from '@iconify/icons-noto/cheese-wedge';
import cherries from '@iconify/icons-noto/cherries';
import chocolateBar from '@iconify/icons-noto/chocolate-bar';
import cookedRice from '@iconify/icons-noto/cooked-rice';
import cookie from '@iconify/icons-noto/cookie';
import croissant from '@iconify/icons-noto/croissant';
import cucumber from '@iconify/icons-noto/cucumber';
import cupcake from '@iconify/icons-noto/cupcake';
import custard from '@iconify/icons-noto/custard';
import doughnut from '@iconify/icons-noto/doughnut';
import earOfCorn from '@iconify/icons-noto/ear-of-corn';
import egg from '@iconify/icons-noto/egg';
import glassOfMilk from '@iconify/icons-noto/glass-of-milk';
import grapes from '@iconify/icons-noto/grapes';
import greenApple from '@iconify/icons-noto/green-apple';
import kiwiFruit from '@iconify/icons-noto/kiwi-fruit';
import mango from '@iconify/icons-noto/mango';
import melon from '@iconify/icons-noto/melon';
import pancakes from '@iconify/icons-noto/pancakes';
import peaPod from '@iconify/icons-noto/pea-pod';
import peach from '@iconify/icons-noto/peach';
import peanuts from '@iconify/icons-noto/peanuts';
import pear from '@iconify/icons-noto/pear';
import pineapple from '@iconify/icons-noto/pineapple';
import popcorn from '@iconify/icons-noto/popcorn';
import poultryLeg from '@iconify/icons-noto/poultry-leg';
import pretzel from '@iconify/icons-noto/pretzel';
import redApple from '@iconify/icons-noto/red-apple';
import spaghetti from '@iconify/icons-noto/spaghetti';
import strawberry from '@iconify/icons-noto/strawberry';
import tangerine from '@iconify/icons-noto/tangerine';
import tomato from '@iconify/icons-noto/tomato';
import waffle from '@iconify/icons-noto/waffle';
import watermelon from '@iconify/icons-noto/watermelon';
import type { FoodKey } from '@snackbox/core/foods/foods';
import type { DrawingData } from './drawing';
import { DRAWN_FOODS } from './foods.generated';

export const FOOD_DRAWINGS: Readonly<Record<FoodKey, DrawingData>> = {
  ...DRAWN_FOODS,
  apple: redApple,
  apple_green: greenApple,
  banana,
  pear,
  mandarin: tangerine,
  grapes,
  strawberries: strawberry,
  blueberries,
  cherries,
  watermelon,
  melon,
  kiwi: kiwiFruit,
  peach,
  mango,
  pineapple,
  carrot,
  cucumber,
  tomatoes: tomato,
  bell_pepper: bellPepper,
  sweetcorn: earOfCorn,
  snap_peas: peaPod,
  broccoli,
  avocado,
  bread,
  baguette: baguetteBread,
  cheese: cheeseWedge,
  pudding: custard,
  pretzel,
  popcorn,
  pasta_sauce: spaghetti,
  rice: cookedRice,
  croissant,
  pancakes,
  cookie,
  cupcake,
  waffle,
  doughnut,
  chocolate: chocolateBar,
  sweet: candy,
  milk: glassOfMilk,
  juice_box: beverageBox,
  egg,
  chicken: poultryLeg,
  peanuts,
};
