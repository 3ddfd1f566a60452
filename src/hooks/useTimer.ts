import { useEffect, useState } from 'react';

import { Timer } from '@/utils/timer';

/** Returns a timer that stops when the component unmounts. */
export function useTimer(): Timer {
  const [timer] = useState(() => new Timer());
  useEffect(() => () => timer.stop(), [timer]);
  return timer;
}
