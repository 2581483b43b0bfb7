const waiting: (() => void)[] = [];
// A browser makes a chain of timers wait 4 ms each, and a message not at all.
const { port1, port2 } = new MessageChannel();
port1.onmessage = () => waiting.shift()!();

export const nextTurn = (): Promise<void> =>
  new Promise((resolve) => {
    waiting.push(resolve);
    port2.postMessage(null);
  });
