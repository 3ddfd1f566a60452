import type { Group } from '@/database/group-repository';
import type { SnapshotMember } from '@/protocol/body-schemas';
import type { Participant, SystemEvent } from '@/types/message';

export interface GroupEvent {
  actorId: string;
  event: SystemEvent;
}

interface SnapshotOrigin {
  /** The admin who published the snapshot. */
  actorId: string;
  removedId?: string;
}

/** Returns the members of `group` that `otherGroup` does not have. */
export function subtractMembers(group: Group, otherGroup: Group): SnapshotMember[] {
  const otherIds = new Set(otherGroup.members.map((member) => member.installId));
  return group.members.filter((member) => !otherIds.has(member.installId));
}

/** Returns the system messages that the device `ownId` shows for a snapshot. */
export function listGroupEvents(
  previous: Group | null,
  current: Group,
  { actorId, removedId }: SnapshotOrigin,
  ownId: string,
): GroupEvent[] {
  const toParticipant = ({ installId, displayName }: SnapshotMember): Participant => ({
    installId,
    displayName,
    isSelf: installId === ownId,
  });

  if (previous?.membership !== 'active') {
    const ownMember = current.members.find((member) => member.installId === ownId);
    if (!ownMember) return [];
    return [
      {
        actorId,
        event:
          actorId === ownId ? { type: 'created' } : { type: 'added', members: [toParticipant(ownMember)] },
      },
    ];
  }

  const added = subtractMembers(current, previous).map(toParticipant);
  const departed = subtractMembers(previous, current).map(toParticipant);
  const removed = departed.filter((member) => member.installId === removedId);

  const events: SystemEvent[] = [];
  if (current.name !== previous.name) events.push({ type: 'renamed', name: current.name });
  if (current.description !== previous.description) events.push({ type: 'descriptionChanged' });
  if (added.length > 0) events.push({ type: 'added', members: added });
  if (removed.length > 0) events.push({ type: 'removed', members: removed });

  // A snapshot also omits a member whose leave has reached the admin but not yet this device.
  const leaveEvents = departed
    .filter((member) => member.installId !== removedId)
    .map((member): GroupEvent => ({ actorId: member.installId, event: { type: 'left' } }));
  const groupEvents = [...leaveEvents, ...events.map((event) => ({ actorId, event }))];
  const admin = current.members.find((member) => member.installId === current.adminId);
  if (admin && current.adminId !== previous.adminId) {
    groupEvents.push({ actorId: admin.installId, event: { type: 'adminChanged' } });
  }
  return groupEvents;
}
