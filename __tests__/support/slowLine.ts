import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface LineQuality {
  bitsPerSecond: number;
  roundTripMs: number;
}

export const ONE_BAR: LineQuality = { bitsPerSecond: 50_000, roundTripMs: 1500 };

const PACKET_BYTES = 1400;
/** TCP, IP and TLS around each packet, and the acknowledgement that comes back. */
const OVERHEAD_BYTES = 130;

/** A proxy on loopback that passes bytes as a weak signal would. All its connections share it. */
export async function slowLine(target: string, { bitsPerSecond, roundTripMs }: LineQuality) {
  const sockets = new Set<Socket>();
  const directions = { up: { bytes: 0, freeAt: 0 }, down: { bytes: 0, freeAt: 0 } };

  function carry(from: Socket, to: Socket, way: typeof directions.up, notBefore: number) {
    let delivered = Promise.resolve();
    const deliver = (bytes: number, act: () => void) => {
      way.bytes += bytes;
      way.freeAt = Math.max(way.freeAt, Date.now(), notBefore) + (bytes * 8000) / bitsPerSecond;
      const due = way.freeAt + roundTripMs / 2;
      delivered = delivered
        .then(() => new Promise((resolve) => setTimeout(resolve, due - Date.now()).unref()))
        .then(act);
    };
    async function pump() {
      for await (const chunk of from as AsyncIterable<Buffer>) {
        for (let at = 0; at < chunk.length && !to.destroyed; at += PACKET_BYTES) {
          const packet = chunk.subarray(at, at + PACKET_BYTES);
          deliver(packet.length + OVERHEAD_BYTES, () => to.write(packet));
          // Packet by packet, so that connections take turns, and a cut leaves no backlog.
          const backlog = way.freeAt - Date.now();
          if (backlog > 5) await new Promise((resolve) => setTimeout(resolve, backlog));
        }
      }
    }
    void pump()
      .catch(() => undefined)
      .then(() => deliver(0, () => to.end()));
  }

  const proxy = createServer((near) => {
    const far = connect(Number(new URL(target).port), '127.0.0.1');
    for (const socket of [near, far]) {
      sockets.add(socket.setNoDelay());
      socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
    }
    // A new connection costs a round trip before its first byte.
    carry(near, far, directions.up, Date.now() + roundTripMs);
    carry(far, near, directions.down, 0);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const cut = () => sockets.forEach((socket) => socket.destroy());

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    bytes: () => directions.up.bytes + directions.down.bytes,
    cut,
    close() {
      proxy.close();
      cut();
    },
  };
}
