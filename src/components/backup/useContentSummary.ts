import { useQuery } from '@tanstack/react-query';

import type { ContentSummary } from '@/database/backup-export';
import { useServices } from '@/hooks/useServices';

/** Null while it loads. It scans every message, so a new message does not refresh it. */
export function useContentSummary(): ContentSummary | null {
  const { backup } = useServices();
  return (
    useQuery({ queryKey: ['contentSummary'], queryFn: () => backup.getContentSummary(), gcTime: 0 }).data ??
    null
  );
}
