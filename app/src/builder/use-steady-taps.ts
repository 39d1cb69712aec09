import type { Child } from '@snackbox/core/records/child';
import { useRef, useState } from 'react';
import { useDevice } from '../state/use-services';

const REPEAT_INTERVAL_MS = 500;

/** The returned function records a tap on the tile `tileId`, and returns whether it counts. */
export function useSteadyTaps(child: Child): (tileId: string) => boolean {
  const { getTime } = useDevice().runtime;
  const [mountTime] = useState(getTime);
  // A repeat of the tap that opened the editor can land on any tile, so its `tileId` is null.
  const lastTap = useRef<{ tileId: string | null; time: number }>({
    tileId: null,
    time: mountTime,
  });

  return (tileId) => {
    const previousTap = lastTap.current;
    const time = getTime();
    lastTap.current = { tileId, time };
    const isSameTile = previousTap.tileId === null || previousTap.tileId === tileId;
    const isRepeat = isSameTile && time - previousTap.time < REPEAT_INTERVAL_MS;
    return !(child.steadyTaps && isRepeat);
  };
}
