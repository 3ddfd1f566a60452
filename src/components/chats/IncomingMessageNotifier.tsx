import type { ReactNode } from 'react';

export function IncomingMessageNotifier(): ReactNode {
  return null;
}
