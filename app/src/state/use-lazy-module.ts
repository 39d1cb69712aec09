import { useQuery } from '@tanstack/react-query';

/**
 * Starts `importModule` after the calling component has mounted, and retries until it loads.
 * Unlike `React.lazy`, this recovers from a failed download and suspends nothing.
 */
export function useLazyModule<Module>(
  name: string,
  importModule: () => Promise<Module>,
  isNeeded = true,
): Module | undefined {
  const { data } = useQuery({
    queryKey: ['module', name],
    queryFn: importModule,
    enabled: isNeeded,
    retry: true,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
  return data;
}
