import type { ReactNode } from 'react';

export function InviteSheet(): ReactNode {
  return null;
}
