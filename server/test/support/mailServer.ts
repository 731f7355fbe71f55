import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on this machine, which keeps the mail that it receives. */
export async function startMailServer() {
  const received: { to: string; raw: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      received.push({ to: session.envelope.rcptTo[0].address, raw: await text(stream) });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    received,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
