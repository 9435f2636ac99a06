import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

type Fault =
  /** Closes a connection once it has carried `afterBytes` in either direction. */
  | { kind: 'cut'; afterBytes: number }
  /** Stops forwarding after `afterBytes`, and keeps the connection open. */
  | { kind: 'stall'; afterBytes: number }
  /** Delivers the whole request, and closes the connection in place of the response. */
  | { kind: 'lostResponse' }
  /** Closes every connection. */
  | { kind: 'outage' };

/** A TCP proxy on loopback that injects network faults. */
export class FaultProxy {
  private fault: Fault | null = null;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((client) => this.forwardConnection(client));

  private constructor(private readonly target: URL) {}

  static async start(targetUrl: string): Promise<FaultProxy> {
    const proxy = new FaultProxy(new URL(targetUrl));
    await once(proxy.server.listen(0, '127.0.0.1'), 'listening');
    return proxy;
  }

  /** The target's URL with the proxy's host and port. */
  get url(): string {
    const url = new URL(this.target);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href.replace(/\/$/, '');
  }

  setFault(fault: Fault | null): void {
    this.fault = fault;
    for (const socket of this.sockets) {
      if (fault?.kind === 'outage') socket.destroy();
      else socket.resume();
    }
  }

  async stop(): Promise<void> {
    this.setFault({ kind: 'outage' });
    await once(this.server.close(), 'close');
  }

  private forwardConnection(client: Socket): void {
    if (this.fault?.kind === 'outage') {
      client.destroy();
      return;
    }
    // Only a PostgreSQL URL may omit its port.
    const upstream = connect(Number(this.target.port || 5432), this.target.hostname);
    this.forwardData(client, upstream, 'request');
    this.forwardData(upstream, client, 'response');
  }

  private forwardData(source: Socket, destination: Socket, direction: 'request' | 'response') {
    this.sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.destroySoon();
    });
    source.on('data', (data) => {
      const { fault } = this;
      const isPastLimit = fault && 'afterBytes' in fault && source.bytesRead > fault.afterBytes;
      const losesResponse = fault?.kind === 'lostResponse' && direction === 'response';
      if (losesResponse || (fault?.kind === 'cut' && isPastLimit)) {
        source.destroy();
        return;
      }
      destination.write(data);
      if (isPastLimit) source.pause();
    });
  }
}
