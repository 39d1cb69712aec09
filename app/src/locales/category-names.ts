import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Category } from '@snackbox/core/records/snack';

export const CATEGORY_NAMES: Readonly<Record<Category, MessageDescriptor>> = {
  fruit: msg`Fruit`,
  vegetable: msg`Vegetable`,
  sandwich: msg`Sandwich`,
  dairy: msg`Dairy`,
  grain: msg`Grain`,
  treat: msg`Treat`,
  drink: msg`Drink`,
  other: msg`Other`,
};
