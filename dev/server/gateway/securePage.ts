import type { Language } from '@kursiva/core/rules/language';
import { formatMoney } from '@kursiva/core/rules/money';
import escapeHtml from 'escape-html';
import type { BankOrder } from './TestBank';

export const NOTICE_FATES = ['send', 'repeat', 'delay', 'lose'] as const;
export const DELAY_SECONDS = 10;

const WORDS = {
  en: {
    bank: 'Test Bank',
    merchant: 'Merchant',
    payer: 'Cardholder',
    order: 'Order',
    notice: 'The bank’s notice to Kursiva',
    send: 'Send it at once',
    repeat: 'Send it three times',
    delay: `Delay it by ${DELAY_SECONDS} seconds`,
    lose: 'Lose it',
    approve: 'Approve',
    decline: 'Decline',
    footnote: 'This is a test page. No card is asked for and no money moves.',
  },
  tr: {
    bank: 'Test Bankası',
    merchant: 'İş yeri',
    payer: 'Kart sahibi',
    order: 'Sipariş',
    notice: 'Bankanın göndereceği bildirim',
    send: 'Hemen gönder',
    repeat: 'Üç kez gönder',
    delay: `${DELAY_SECONDS} saniye geciktir`,
    lose: 'Kaybet',
    approve: 'Onayla',
    decline: 'Reddet',
    footnote: 'Bu bir test sayfasıdır. Kart bilgisi istenmez, para çekilmez.',
  },
};

export function securePage(order: BankOrder, language: Language): string {
  const words = WORDS[language];
  const fact = (name: string, value: string) => `<dt>${name}</dt><dd>${escapeHtml(value)}</dd>`;
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>3D Secure · ${words.bank}</title>
<style>
  body { font: 15px/1.4 system-ui, sans-serif; margin: 0; padding: 20px; background: #F0F4F8; }
  main { max-width: 380px; margin: 0 auto; padding: 24px; background: #FFF; border: 1px solid #D0D8DC; border-radius: 16px; }
  header { display: flex; justify-content: space-between; align-items: center; font-size: 17px; font-weight: 700; }
  header span { padding: 4px 8px; border-radius: 6px; font-size: 12px; color: #1560AC; background: #E3F2FD; }
  h1 { margin: 20px 0 16px; font-size: 32px; }
  dl { font-size: 13px; display: grid; grid-template-columns: auto 1fr; gap: 8px 16px; margin: 0 0 16px; padding: 16px 0; border-block: 1px solid #E0E7ED; }
  dd { margin: 0; text-align: right; font-weight: 600; overflow-wrap: anywhere; }
  dt, label, p { color: #666; } label, p { font-size: 13px; } p { margin: 16px 0 0; text-align: center; }
  select, button { width: 100%; margin-top: 8px; padding: 14px; font: inherit; background: #FFF; border: 1px solid #D0D8DC; border-radius: 12px; }
  select { margin-bottom: 12px; } button { font-weight: 700; color: #C62828; cursor: pointer; }
  button[value=succeeded] { color: #FFF; background: #1560AC; border-color: #1560AC; }
</style>
<main>
  <header>${words.bank}<span>3D Secure</span></header>
  <h1>${formatMoney(order.amountKurus)}</h1>
  <dl>${fact(words.merchant, order.institutionName)}${fact(words.payer, order.payer.name)}${fact(words.order, order.orderId)}</dl>
  <form method="post" action="/dev/gateway/${order.orderId}/decision">
    <label for="notice">${words.notice}</label>
    <select id="notice" name="notice">${NOTICE_FATES.map((fate) => `<option value="${fate}">${words[fate]}</option>`).join('')}</select>
    <button name="result" value="succeeded">${words.approve}</button>
    <button name="result" value="failed">${words.decline}</button>
  </form>
  <p>${words.footnote}</p>
</main>
</html>`;
}
