import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A loopback HTTP server that records requests. Set `answer` to change how it replies. */
export async function startRecordingServer(answer) {
  const self = { requests: [], answer };
  const server = createServer(async (request, response) => {
    const seen = {
      method: request.method,
      url: request.url,
      headers: request.headers,
      body: await text(request),
    };
    self.requests.push(seen);
    const reply = self.answer(seen);
    // No reply at all stands for a slow server.
    if (reply)
      response.writeHead(reply.status ?? 200).end(reply.raw ?? JSON.stringify(reply.json ?? {}));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(self, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => (server.close(), server.closeAllConnections()),
  });
}

/** What a chat-completions server answers. */
export const completion = (content) => ({
  json: { choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }] },
});
