import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { startTestServer } from './testServer';

const stops = [];
afterEach(() => Promise.all(stops.splice(0).map((stop) => stop())));

async function serverWith(env) {
  const server = await startTestServer(env);
  stops.push(server.stop);
  return server;
}

async function localGateway(status) {
  const texts = [];
  const gateway = createServer(async (request, response) => {
    texts.push({ authorization: request.headers.authorization, ...(await json(request)) });
    response.writeHead(status, { connection: 'close' }).end();
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  stops.push(() => gateway.close());
  return { texts, SMS_GATEWAY_URL: `http://127.0.0.1:${gateway.address().port}/send` };
}

test('a code goes by mail, as plain text, to one address', async () => {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  stops.push(() => new Promise((resolve) => smtp.close(resolve)));
  const server = await serverWith({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Journal <journal@example.com>',
  });
  const request = (contact) => server.call('POST', '/auth/request', { contact });

  const contact = "o'brien@example.com";
  expect((await request(contact)).status).toBe(204);
  expect((await request(`${contact}\r\nBcc: bea@example.com`)).status).toBe(400);
  expect((await request('+447700900123')).body.error).toBe('phone-unavailable');

  expect(mails).toEqual([{ to: [contact], raw: expect.stringContaining('text/plain') }]);
  const [, code] = mails[0].raw.match(/(\d{6}) is your/);
  expect((await server.call('POST', '/auth/verify', { contact, code })).status).toBe(200);
  expect(server.printed).toEqual([]);
});

test('a code goes to the text gateway', async () => {
  const { texts, SMS_GATEWAY_URL } = await localGateway(202);
  const server = await serverWith({ SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN: 'sample' });
  const contact = '+44 7700 900123';
  await server.call('POST', '/auth/request', { contact });

  expect(texts).toMatchObject([{ authorization: 'Bearer sample', to: '+447700900123' }]);
  const code = texts[0].text.slice(0, 6);
  expect((await server.call('POST', '/auth/verify', { contact, code })).status).toBe(200);
  expect(server.printed).toEqual([]);
});

test('a refusing gateway is reported, and logged without the code or the contact', async () => {
  const { texts, SMS_GATEWAY_URL } = await localGateway(500);
  const server = await serverWith({ SMS_GATEWAY_URL });
  const answer = await server.call('POST', '/auth/request', { contact: '+447700900123' });

  expect(answer).toMatchObject({ status: 502, body: { error: 'code-not-sent' } });
  expect(server.printed).toEqual([expect.stringContaining('HTTP_500')]);
  expect(server.printed[0]).not.toMatch(new RegExp(`${texts[0].text.slice(0, 6)}|7700`));
});

test('sends that fail use up none of the limit', async () => {
  const { SMS_GATEWAY_URL } = await localGateway(500);
  const server = await serverWith({ SMS_GATEWAY_URL });
  for (let count = 0; count < 25; count++) {
    const { status } = await server.call('POST', '/auth/request', { contact: '+447700900123' });
    expect(status).toBe(502);
  }
});

test('150 people behind one address all get their codes', async () => {
  const { texts, SMS_GATEWAY_URL } = await localGateway(202);
  const server = await serverWith({ SMS_GATEWAY_URL });
  for (let person = 100; person < 250; person++) {
    await server.call('POST', '/auth/request', { contact: `+447700900${person}` });
  }
  expect(texts).toHaveLength(150);
});

test('a mail server that never speaks is given up on', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  stops.push(() => silent.close());
  const server = await serverWith({
    SMTP_URL: `smtp://127.0.0.1:${silent.address().port}?greetingTimeout=50`,
    MAIL_FROM: 'journal@example.com',
  });
  const answer = await server.call('POST', '/auth/request', { contact: 'ada@example.com' });
  expect(answer.body.error).toBe('code-not-sent');
  expect(server.printed).toEqual([expect.stringContaining('ETIMEDOUT')]);
});
