import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useSystemActivity } from '@/hooks/useSystemActivity';

/** Returns the function that opens the share sheet for the attachment of `messageId`. */
export function useShareAttachment(messageId: string): () => void {
  const { attachments } = useServices();
  const runSystemActivity = useSystemActivity();
  const share = useAction((id: string) => runSystemActivity(() => attachments.shareAttachment(id)));

  return () => {
    // Android rejects a second request while the share sheet is open.
    if (!share.isPending) share.mutate(messageId);
  };
}
