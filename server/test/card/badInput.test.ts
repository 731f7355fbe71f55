import { LIMITS } from '@kursiva/core/rules/limits';
import { expect, test } from 'vitest';
import { cardServer, UNPAID } from './checkout';

const { server, createDebtor } = cardServer();

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

test.each([
  ['not-a-uuid/notice', 404],
  [`${UNKNOWN_ID}/pay/UNKNOWN`, 404],
  [`${UNKNOWN_ID}/pay/%00`, 404],
  [`${UNKNOWN_ID}/return/%00`, 404],
  [`${UNKNOWN_ID}/return/%ED%A0%80`, 400],
])('GET /api/gateway/%s returns %i', async (path, expectedStatus) => {
  const response = await fetch(`${server.url}/api/gateway/${path}`);
  expect(response.status).toBe(expectedStatus);
});

test.each([
  ['no body', {}, 400],
  ['a binary body', { body: new Uint8Array([0, 0xff, 0xfe]) }, 400],
  ['a corrupt gzip body', { body: 'text', headers: { 'Content-Encoding': 'gzip' } }, 400],
  ['an oversized body', { body: 'a'.repeat(LIMITS.jsonBodyBytes + 1) }, 413],
])('a notice with %s is refused and pays nothing', async (_, request, expectedStatus) => {
  const debtor = await createDebtor();
  const { order } = await debtor.pay();
  const response = await fetch(order.noticeUrl, { method: 'POST', ...request });
  expect(response.status).toBe(expectedStatus);
  expect(await debtor.balance()).toEqual(UNPAID);
});
