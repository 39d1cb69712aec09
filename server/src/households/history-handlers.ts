import type { Handlers } from '../http/endpoint-routes';
import type { Services } from '../services';
import { readHistoryPage } from './history-page';

export function createHistoryHandlers({ database }: Services): Handlers<'listHistory'> {
  return {
    listHistory: ({ caller, query }) => readHistoryPage(database, caller.householdId, query.before),
  };
}
