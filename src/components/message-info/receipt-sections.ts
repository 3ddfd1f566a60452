import type { RecipientReceipt } from '@/types/message';

const SECTION_TYPES = ['failed', 'read', 'delivered', 'sent', 'queued', 'departed'] as const;

export interface ReceiptSection {
  type: (typeof SECTION_TYPES)[number];
  receipts: RecipientReceipt[];
}

/** Groups `receipts` by status. A recipient who is absent from `memberIds` is `departed`. */
export function buildReceiptSections(receipts: RecipientReceipt[], memberIds: string[]): ReceiptSection[] {
  function getSectionType({ installId, status }: RecipientReceipt): ReceiptSection['type'] {
    return memberIds.includes(installId) ? status : 'departed';
  }

  return SECTION_TYPES.map((type) => ({
    type,
    receipts: receipts.filter((receipt) => getSectionType(receipt) === type),
  })).filter((section) => section.receipts.length > 0);
}
