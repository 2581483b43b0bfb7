import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a server and the test's own database or store, so that a test can take it away. */
export async function relayTo(address) {
  const url = new URL(address);
  const port = Number(url.port);
  const sockets = new Set();
  let cut = false;

  const relay = createServer((near) => {
    if (cut) return near.destroy();
    const far = connect(port, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.setNoDelay());
      from.on('error', () => to.destroy());
      from.on('close', () => (sockets.delete(from), to.end()));
      from.pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = String(relay.address().port);

  const self = {
    url: url.href,
    cut() {
      cut = true;
      for (const socket of sockets) socket.destroy();
    },
    mend: () => (cut = false),
    stop: () => (self.cut(), relay.close()),
  };
  return self;
}
