import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type NetConnectOpts, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards a loopback port to `target`, so that a drill can take a service away without stopping it. */
export async function startTcpProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target).setNoDelay(), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    port,
    /** Destroys the open connections. New ones are still accepted. */
    dropConnections(): void {
      for (const socket of sockets) socket.destroy();
    },
    /** Destroys the open connections and refuses new ones. */
    stop(): void {
      server.close();
      this.dropConnections();
    },
    async restart(): Promise<void> {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
