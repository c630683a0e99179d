import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createEmailVerifier } from './createEmailVerifier.mjs';

const HOST = '127.0.0.1';
const PAGE_SIZE = 30;

function createSmtpServer(messages) {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          messages.unshift({
            id: messages.length + 1,
            to: address.toLowerCase(),
            subject,
            text,
            code: text.match(/(?<![\w-])\d{6}(?![\w-])/)?.[0] ?? null,
            receivedAt: new Date().toISOString(),
          });
        }
        callback();
      }, callback);
    },
  });
}

/**
 * Receives mail in memory on `ports.smtp` and serves, on `ports.inbox`:
 * - `GET /messages[?email=]`: the latest messages, newest first.
 * - `POST /verifications?email=`: runs the one-time code flow against
 *   `ports.api` and returns the response of `/auth/code/verify`.
 */
export async function startInbox(ports) {
  const messages = [];
  const listMessages = email =>
    messages
      .filter(message => !email || message.to === email.toLowerCase())
      .slice(0, PAGE_SIZE);
  const routes = {
    'GET /messages': listMessages,
    'POST /verifications': createEmailVerifier({
      apiUrl: `http://${HOST}:${ports.api}`,
      listMessages,
    }),
  };

  const httpServer = createServer(async (request, response) => {
    const url = new URL(request.url, `http://${HOST}`);
    const handleRoute = routes[`${request.method} ${url.pathname}`];
    if (!handleRoute) {
      response.writeHead(404).end();
      return;
    }
    try {
      const body = await handleRoute(url.searchParams.get('email'));
      response.writeHead(200, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(body));
    } catch (error) {
      response.writeHead(502, { 'Content-Type': 'text/plain' });
      response.end(error.message);
    }
  });

  await Promise.all([
    once(createSmtpServer(messages).listen(ports.smtp, HOST), 'listening'),
    once(httpServer.listen(ports.inbox, HOST), 'listening'),
  ]);
}
