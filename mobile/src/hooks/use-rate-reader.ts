import { useMemo } from 'react';

import { RateReader } from '../rate-pack/rate-reader';
import { selectToday } from '../store/device-slice';
import { useAppSelector } from '../store/hooks';
import { selectActivePack } from '../store/rate-pack-slice';

/** Returns a reader of the active pack as of today. Its identity changes only with those two. */
export function useRateReader(): RateReader {
  const pack = useAppSelector(selectActivePack);
  const today = useAppSelector(selectToday);
  return useMemo(() => new RateReader(pack, today), [pack, today]);
}
