import escapeHtml from 'escape-html';
import type { MovableClock } from './clock';
import { bankControls } from './gateway/bankControls';
import type { TestBank } from './gateway/TestBank';
import type { Outbox } from './outbox';
import { TEST_LOGINS } from './testLogins';

const rows = (pairs: [string, string][]) =>
  pairs
    .map(([head, text]) => `<tr><th>${escapeHtml(head)}</th><td>${escapeHtml(text)}</td></tr>`)
    .join('');

export function controlPage(clock: MovableClock, outbox: Outbox, bank: TestBank): string {
  const smsWorks = outbox.smsOutcome === 'accepted';
  const latest = outbox.delivered.slice(-30).reverse();
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Kursiva dev controls</title>
<style>
  body { font: 15px/1.5 system-ui, sans-serif; max-width: 760px; margin: 32px auto; padding: 0 20px; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 8px 12px 8px 0; border-top: 1px solid #E0E7ED; text-align: left; vertical-align: top; }
  form { margin: 12px 0; display: flex; flex-wrap: wrap; gap: 8px; }
  input, select, button { font: inherit; padding: 10px 14px; border: 1px solid #D0D8DC; border-radius: 12px; }
  button { background: #000; color: #FFF; font-weight: 600; cursor: pointer; }
</style>
<h1>Kursiva dev controls</h1>
<h2>Test logins</h2>
<table>${rows(Object.entries(TEST_LOGINS))}</table>
<h2>Controls</h2>
<form method="post" action="/dev/clock">
  <input name="now" aria-label="Time" size="26" value="${clock.now().toISOString()}"><button>Set the clock</button>
</form>
<form method="post" action="/dev/sweep"><button name="run">Run the sweep</button></form>
<form method="post" action="/dev/sms">
  <button name="fail" value="${smsWorks}">${smsWorks ? 'Make SMS fail' : 'Make SMS work again'}</button>
</form>
${bankControls(bank)}
<h2>Latest mail and SMS</h2>
${latest.length > 0 ? `<table>${rows(latest.map(({ to, text }) => [to, text]))}</table>` : '<p>Nothing has been sent yet.</p>'}
</html>`;
}
