import type { Allergen } from '@snackbox/core/records/allergen';
import type { BoxKey } from '@snackbox/core/records/box';
import { createContext, useContext } from 'react';

interface RecordParams {
  /** Omitted to add a record. */
  readonly recordId?: string;
}

/** The screens that open on top of the parent area's tabs, with their params. */
export interface ParentPages {
  readonly SnackEditor: RecordParams;
  readonly ChildEditor: RecordParams;
  readonly RecipientEditor: RecordParams;
  readonly CommonFoods: object;
  readonly ParentBuilder: BoxKey;
  readonly Allergies: { readonly childId: string };
  readonly AllergenCheck: { readonly allergen?: Allergen; readonly snackId?: string };
  readonly FoodCard: { readonly childId: string };
  readonly PinEditor: object;
  readonly Members: object;
  readonly About: object;
  readonly Welcome: object;
}

export type ParentTabKey = 'today' | 'snacks' | 'children' | 'recipients' | 'settings';

interface ParentAreaParams {
  readonly tabKey: ParentTabKey;
  /** A param outlasts the gate locking each time the phone is put away in a shop. */
  readonly showsShoppingList?: boolean;
}

export type ParentRoutes = Readonly<ParentPages> & { readonly ParentArea: ParentAreaParams };

export type PageProps<Name extends keyof ParentPages> = ParentPages[Name] & {
  readonly onClose: () => void;
};

export interface ParentLinks {
  readonly openPage: <Name extends keyof ParentPages>(
    name: Name,
    params: ParentPages[Name],
  ) => void;
  readonly leaveParentArea: () => void;
}

export const ParentLinksContext = createContext<ParentLinks | null>(null);

export function useParentLinks(): ParentLinks {
  const links = useContext(ParentLinksContext);
  if (!links) throw new Error('useParentLinks must be called inside <ParentLinksContext>');
  return links;
}
