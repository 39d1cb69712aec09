import type { Allergen } from '@snackbox/core/records/allergen';
import {
  EMPTY_SLOTS,
  type ChosenSlots,
  type ChosenSnack,
  type Slots,
} from '@snackbox/core/records/box';
import { applyChanges, type Changes } from '@snackbox/core/records/changes';
import { DEFAULT_CHILD_OPTIONS, type Child } from '@snackbox/core/records/child';
import type { Household } from '@snackbox/core/records/household';
import { EMPTY_STATE, type HouseholdState } from '@snackbox/core/records/household-state';
import type { Recipient } from '@snackbox/core/records/recipient';
import { DEFAULT_SCHEDULE } from '@snackbox/core/records/schedule';
import type { Snack } from '@snackbox/core/records/snack';

/** Returns a deterministic UUID. The ids sort as their `index` does. */
export function buildId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildChild(index: number, overrides: Partial<Child> = {}): Child {
  return {
    id: buildId(index),
    name: `Child ${index}`,
    color: 'orange',
    avatar: 'fox',
    ...DEFAULT_CHILD_OPTIONS,
    allergies: [],
    layoutSnackIds: [],
    deleted: false,
    createdAt: 0,
    editedAt: {},
    ...overrides,
  };
}

export function buildSnack(index: number, overrides: Partial<Snack> = {}): Snack {
  return {
    id: buildId(index),
    name: `Snack ${index}`,
    picture: { kind: 'icon', iconKey: 'apple' },
    category: 'fruit',
    available: true,
    offeredTo: { kind: 'all' },
    note: '',
    runningLow: false,
    allergenAnswers: [],
    deleted: false,
    createdAt: 0,
    editedAt: {},
    ...overrides,
  };
}

export function buildRecipient(index: number, overrides: Partial<Recipient> = {}): Recipient {
  return {
    id: buildId(index),
    label: `Recipient ${index}`,
    phone: `+49171392${String(index).padStart(4, '0')}`,
    enabled: true,
    phoneRevision: 0,
    testDelivery: null,
    createdAt: 0,
    editedAt: {},
    ...overrides,
  };
}

/** Returns `count` records whose ids differ from those of the named records below. */
export function buildRecords<Row>(count: number, buildRecord: (index: number) => Row): Row[] {
  return Array.from({ length: count }, (_, index) => buildRecord(100 + index));
}

export const HOUSEHOLD: Household = {
  id: buildId(1),
  name: 'Weber',
  language: 'en',
  ...DEFAULT_SCHEDULE,
  createdAt: 0,
  editedAt: {},
};
export const MIA = buildChild(2, { name: 'Mia' });
export const LEO = buildChild(3, { name: 'Leo' });
export const APPLE = buildSnack(4, { name: 'Apple' });
export const CHEESE = buildSnack(5, { name: 'Cheese', category: 'dairy' });
export const WATER = buildSnack(6, { name: 'Water', category: 'drink' });
export const MUM = buildRecipient(7, { label: 'Mum' });
export const DAD = buildRecipient(8, { label: 'Dad' });

export const PEANUTS: Allergen = { kind: 'standard', key: 'peanuts' };
export const KIWI: Allergen = { kind: 'custom', name: 'Kiwi' };

/** A Thursday. */
export const TODAY = '2027-01-07';
export const MIA_BOX_KEY = { childId: MIA.id, date: TODAY };

export const HOUSEHOLD_RECORDS: Changes = {
  household: HOUSEHOLD,
  children: [MIA, LEO],
  snacks: [APPLE, CHEESE, WATER],
  recipients: [MUM, DAD],
};

/** Each table in `overrides` replaces that of `HOUSEHOLD_RECORDS`. */
export function buildState(overrides: Changes = {}): HouseholdState {
  return applyChanges(EMPTY_STATE, { ...HOUSEHOLD_RECORDS, ...overrides });
}

export function buildSlots(snacks: readonly (Snack | null)[]): Slots {
  return EMPTY_SLOTS.map((_, index) => snacks[index]?.id ?? null);
}

export function buildChosenSlots(snacks: readonly (ChosenSnack | null)[]): ChosenSlots {
  return EMPTY_SLOTS.map((_, index) => {
    const snack = snacks[index];
    return snack ? { id: snack.id, name: snack.name, picture: snack.picture } : null;
  });
}
