import escapeHtml from 'escape-html';
import type { Response } from 'express';
import { randomBytes } from 'node:crypto';
import type { PaymentPage } from '../../../ports/cardGateway';

const WORDS = {
  tr: {
    language: 'tr',
    toBank: 'Bankanızın sayfası açılıyor',
    toBankDetail: 'Kart bilgilerinizi orada gireceksiniz. Kursiva bu bilgileri görmez.',
    proceed: 'Devam et',
    back: 'Sonucu uygulamada görün',
    backDetail: 'Uygulama kendiliğinden açılmazsa düğmeye dokunun ya da bu pencereyi kapatın.',
    open: 'Uygulamaya dön',
  },
  en: {
    language: 'en',
    toBank: 'Opening your bank’s page',
    toBankDetail: 'You enter your card there. Kursiva never sees it.',
    proceed: 'Continue',
    back: 'See the result in the app',
    backDetail: 'If the app does not open by itself, tap the button or close this window.',
    open: 'Return to the app',
  },
};

const STYLE = `
  body { font: 15px/1.4 system-ui, sans-serif; max-width: 360px; margin: 18vh auto 0; padding: 0 20px; text-align: center; }
  header { font-size: 32px; font-weight: 300; } header * { font-weight: 700; } header span { color: #32BCAD; }
  h1 { font-size: 20px; margin: 28px 0 8px; } p { color: #666666; margin: 0 0 28px; }
  a, button { display: block; box-sizing: border-box; width: 100%; padding: 16px; border: 0; border-radius: 14px;
    background: #000000; color: #FFFFFF; font: inherit; font-weight: 700; text-decoration: none; }`;

const wordsFor = (response: Response) =>
  WORDS[response.req.acceptsLanguages('tr', 'en') === 'en' ? 'en' : 'tr'];

function sendPage(response: Response, kind: 'toBank' | 'back', action: string, script: string) {
  const words = wordsFor(response);
  const nonce = randomBytes(16).toString('base64');
  // No form-action: browsers apply it to redirects too, and a bank's cannot be known beforehand.
  const policy = `default-src 'none'; script-src 'nonce-${nonce}'; style-src 'nonce-${nonce}'; img-src 'self'; base-uri 'none'; frame-ancestors 'none'`;
  response.set('Content-Security-Policy', policy).send(`<!doctype html>
<html lang="${words.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Kursiva</title>
<style nonce="${nonce}">${STYLE}</style>
<header><b>kurs</b>iva<span>.</span></header>
<main><h1>${words[kind]}</h1><p>${words[`${kind}Detail`]}</p>${action}</main>
<script nonce="${nonce}">${script}</script>
</html>`);
}

export function sendToGateway(response: Response, page: PaymentPage): void {
  if ('url' in page) return response.redirect(303, page.url);
  if ('html' in page) {
    // The sandbox gives the gateway's scripts an origin of their own, away from the web app's sign-in.
    const policy = `sandbox allow-forms allow-scripts allow-modals allow-top-navigation; frame-ancestors 'none'`;
    return void response.set('Content-Security-Policy', policy).send(page.html);
  }
  const inputs = Object.entries(page.form.fields).map(
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  sendPage(
    response,
    'toBank',
    `<form method="post" action="${escapeHtml(page.form.action)}">${inputs.join('')}<button>${wordsFor(response).proceed}</button></form>`,
    'document.querySelector("button").click()',
  );
}

/** Says nothing of the result, which the app asks the server for. */
export function sendBackToApp(response: Response, link: string): void {
  sendPage(
    response,
    'back',
    `<a href="${escapeHtml(link)}">${wordsFor(response).open}</a>`,
    'if (window.opener) window.close(); else location.replace(document.links[0].href)',
  );
}
