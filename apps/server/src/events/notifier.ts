import { EventEmitter } from "node:events";
import type { ServerEvents } from "@english-homework/core";

interface Audience {
  userIds?: string[];
  /** Reaches the class's current teachers, on the sockets that joined it. */
  classId?: string | undefined;
}

export type LiveMessage = {
  [Event in keyof ServerEvents]: {
    rooms: string[];
    event: Event;
    payload: Parameters<ServerEvents[Event]>;
  };
}[keyof ServerEvents];

interface NotifierEvents {
  message: [LiveMessage];
  /** One that another server process sent. */
  peerMessage: [LiveMessage];
  changes: [];
}

export const userRoom = (userId: string) => `user:${userId}`;
export const CLASS_ROOM_PREFIX = "class:";
export const classRoom = (classId: string) => CLASS_ROOM_PREFIX + classId;

/** How the rest of the server reaches sockets. In a process that has none, nobody listens. */
export class LiveNotifier extends EventEmitter<NotifierEvents> {
  /** Call it after the commit. */
  send<Event extends keyof ServerEvents>(
    { userIds = [], classId }: Audience,
    event: Event,
    ...payload: Parameters<ServerEvents[Event]>
  ): void {
    const rooms = [...userIds.map(userRoom), ...(classId ? [classRoom(classId)] : [])];
    // To Socket.IO, no rooms would mean everyone.
    if (rooms.length > 0) this.emit("message", { rooms, event, payload } as LiveMessage);
  }

  /** Delivers committed changes to this process's sockets now, ahead of the next poll. */
  deliverChanges(): void {
    this.emit("changes");
  }
}
