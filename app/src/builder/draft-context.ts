import { createContext, useContext } from 'react';
import type { Draft } from './use-draft';

/** Lets a tap reach the slots and buttons without rendering the views around them. */
export const DraftContext = createContext<Draft | null>(null);

export function useCurrentDraft(): Draft {
  const draft = useContext(DraftContext);
  if (!draft) throw new Error('useCurrentDraft must be called inside <DraftContext>');
  return draft;
}
