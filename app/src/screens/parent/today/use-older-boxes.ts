import type { Box } from '@snackbox/core/records/box';
import { getWorkingSetStart } from '@snackbox/core/rules/box-date';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useSyncState } from '../../../state/use-household';
import { useAccount, useToday } from '../../../state/use-services';

export interface OlderBoxes {
  readonly boxes: readonly Box[];
  readonly hasMore: boolean;
  readonly error: Error | null;
  readonly loadMore: () => Promise<unknown>;
}

/** Pages in, on request, the boxes that are too old for the device's own copy. */
export function useOlderBoxes({ loadsFirstPage }: { loadsFirstPage: boolean }): OlderBoxes {
  const { callApi } = useAccount();
  const isOnline = useSyncState(({ connection }) => connection === 'online');
  const workingSetStart = getWorkingSetStart(useToday());
  const { data, error, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['history', workingSetStart],
    queryFn: ({ pageParam }) => callApi('listHistory', { query: { before: pageParam } }),
    initialPageParam: workingSetStart,
    getNextPageParam: (page) => page.nextBefore,
    enabled: loadsFirstPage && isOnline,
    staleTime: Infinity,
  });
  return {
    boxes: data?.pages.flatMap((page) => page.boxes) ?? [],
    hasMore: data === undefined || hasNextPage,
    error,
    loadMore: fetchNextPage,
  };
}
