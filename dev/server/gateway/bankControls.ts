import { formatMoney } from '@kursiva/core/rules/money';
import escapeHtml from 'escape-html';
import type { TestBank } from './TestBank';

/** The test bank's part of the control page. */
export function bankControls(bank: TestBank): string {
  const asksPayer = bank.payerFields.length > 0;
  const latest = [...bank.orders.values()].slice(-10).reverse();
  const rows = latest.map(
    ({ orderId, payer, amountKurus, result }) => `<tr>
      <th><a href="/dev/gateway/${orderId}">${orderId}</a></th><td>${escapeHtml(payer.name)}</td>
      <td>${formatMoney(amountKurus)}</td><td>${result?.status ?? 'undecided'}</td></tr>`,
  );
  return `<h2>Test bank</h2>
<form method="post" action="/dev/gateway/settings">
  <button name="down" value="${!bank.isDown}">${bank.isDown ? 'Bring the bank back' : 'Take the bank down'}</button>
  <button name="asksPayer" value="${!asksPayer}">${asksPayer ? 'Stop asking' : 'Ask'} for the payer’s details</button>
</form>
<form method="post" action="/dev/gateway">
  <input name="paymentId" aria-label="Payment id" placeholder="Payment id" required>
  <select name="notify" aria-label="Notice"><option value="true">Send the notice</option><option value="false">Lose the notice</option></select>
  <button name="result" value="succeeded">Approve</button><button name="result" value="failed">Decline</button>
</form>
<table>${rows.join('')}</table>`;
}
