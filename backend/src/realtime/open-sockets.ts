import { Injectable } from '@nestjs/common';
import type { SessionActor } from '../common/access';
import type { Connection } from './connection';

export interface Audience {
  userId?: string;
  agents: boolean;
}

/** This node's signed-in sockets, by whom they listen for. */
@Injectable()
export class OpenSockets {
  private readonly byUser = new Map<string, Set<Connection>>();
  private readonly agents = new Set<Connection>();

  of(userId: string): Connection[] {
    return [...(this.byUser.get(userId) ?? [])];
  }

  add(connection: Connection, { id, role }: SessionActor): void {
    this.byUser.set(id, (this.byUser.get(id) ?? new Set()).add(connection));
    if (role === 'agent') this.agents.add(connection);
  }

  remove(connection: Connection, { id }: SessionActor): void {
    const own = this.byUser.get(id);
    own?.delete(connection);
    if (own?.size === 0) this.byUser.delete(id);
    this.agents.delete(connection);
  }

  deliver({ userId, agents }: Audience, frame: string): void {
    const listeners = new Set([
      ...(userId ? this.of(userId) : []),
      ...(agents ? this.agents : []),
    ]);
    for (const connection of listeners) connection.sendFrame(frame);
  }
}
