import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface Relay {
  port: number;
  /** Today's connections stay open and pass nothing more. New ones work. */
  silence: () => void;
  /** Closes the connections on which the node has sent `listen`. */
  cutListeners: () => void;
  close: () => void;
}

/** Stands between a node and a port on loopback. */
export async function startRelay(targetPort: number): Promise<Relay> {
  const sockets = new Set<Socket>();
  const listeners = new Set<Socket>();
  const server = createServer((client) => {
    const target = connect(targetPort, '127.0.0.1');
    for (const socket of [client, target])
      sockets.add(socket.setNoDelay().on('error', () => undefined));
    client.pipe(target).pipe(client);
    client.on('data', (sent: Buffer) => {
      if (sent.includes('listen ')) listeners.add(client);
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    silence: () => sockets.forEach((socket) => socket.unpipe().pause()),
    cutListeners: () => listeners.forEach((socket) => socket.destroy()),
    close: (): void => {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
