import { format } from 'date-fns/format';
import { useEffect, useState, type ReactElement } from 'react';

const REFRESH_INTERVAL_MS = 5000;

export function StatusBar(): ReactElement {
  const [time, setTime] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="status-bar" aria-hidden>
      {format(time, 'HH:mm')}
      <svg width="50" height="16" viewBox="0 0 50 16" fill="currentColor">
        <path d="M16 6.7h-4.2L7.3 1H5.6l2 5.7H3.5L1.8 4.6H.5L1.5 8l-1 3.4h1.3l1.7-2.1h4.1l-2 5.7h1.7l4.5-5.7H16a1.3 1.3 0 0 0 0-2.6" />
        <rect x="25.5" y="2.5" width="21" height="11" rx="3.2" fill="none" stroke="currentColor" />
        <rect x="27.5" y="4.5" width="15" height="7" rx="1.6" />
        <rect x="48" y="6" width="1.5" height="4" rx="0.7" />
      </svg>
    </div>
  );
}
