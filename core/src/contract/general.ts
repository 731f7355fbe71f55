import { z } from 'zod';
import { defineEndpoints, defineRefusals } from './endpoint';
import { nothing } from './fields';

export const generalEndpoints = defineEndpoints({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answers once the database does',
    access: 'public',
    input: nothing,
    answer: z.object({ status: z.literal('ok') }),
  },
});

export const generalRefusals = defineRefusals({
  invalid_input: {
    status: 400,
    en: 'Check the marked fields.',
    tr: 'İşaretli alanları kontrol edin.',
  },
  malformed_request: { status: 400, en: 'The request could not be read.', tr: 'İstek okunamadı.' },
  invalid_cursor: {
    status: 400,
    en: 'This page of the list does not exist. Load the list again.',
    tr: 'Listenin bu sayfası yok. Listeyi yeniden yükleyin.',
  },
  membership_required: {
    status: 400,
    en: 'You have several memberships. Choose one.',
    tr: 'Birden fazla üyeliğiniz var. Birini seçin.',
  },
  signed_out: { status: 401, en: 'Sign in to continue.', tr: 'Devam etmek için giriş yapın.' },
  no_membership: {
    status: 403,
    en: 'Ask your institution for an invitation',
    tr: 'Kurumunuzdan davet isteyin',
  },
  forbidden: {
    status: 403,
    en: 'Your role does not allow this.',
    tr: 'Rolünüz bu işleme izin vermiyor.',
  },
  trial_ended: {
    status: 403,
    en: 'Trial ended — contact us',
    tr: 'Deneme süresi bitti — bize ulaşın',
  },
  not_found: {
    status: 404,
    en: 'This record was not found. It may have been removed.',
    tr: 'Bu kayıt bulunamadı. Silinmiş olabilir.',
  },
  idempotency_conflict: {
    status: 409,
    en: 'This form was already saved with other values. Check the result before you save again.',
    tr: 'Bu form daha önce başka değerlerle kaydedildi. Yeniden kaydetmeden önce sonucu kontrol edin.',
  },
  body_too_large: {
    status: 413,
    en: 'A request can hold at most 256 KB.',
    tr: 'Bir istek en fazla 256 KB olabilir.',
  },
  server_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    tr: 'Bizden kaynaklanan bir sorun oluştu. Yeniden deneyin.',
  },
  unavailable: {
    status: 503,
    en: 'Kursiva cannot be reached right now. Try again.',
    tr: 'Şu anda Kursiva’ya ulaşılamıyor. Yeniden deneyin.',
  },

  required: { status: 400, en: 'This field is required.', tr: 'Bu alan zorunludur.' },
  invalid_value: { status: 400, en: 'This value is not valid.', tr: 'Bu değer geçerli değil.' },
  bad_characters: {
    status: 400,
    en: 'This text holds characters that cannot be saved.',
    tr: 'Bu metinde kaydedilemeyen karakterler var.',
  },
  too_long: {
    status: 400,
    en: 'Use at most {{limit}} characters.',
    tr: 'En fazla {{limit}} karakter kullanın.',
  },
  too_many: { status: 400, en: 'Choose at most {{limit}}.', tr: 'En fazla {{limit}} tane seçin.' },
  too_small: { status: 400, en: 'Enter {{limit}} or more.', tr: 'En az {{limit}} girin.' },
  too_large: { status: 400, en: 'Enter {{limit}} or less.', tr: 'En fazla {{limit}} girin.' },
  invalid_date: {
    status: 400,
    en: 'Choose a real date between 1900 and 2099.',
    tr: '1900 ile 2099 arasında geçerli bir tarih seçin.',
  },
  invalid_time: {
    status: 400,
    en: 'Choose a time such as 17:30.',
    tr: '17:30 gibi bir saat seçin.',
  },
  invalid_start: {
    status: 400,
    en: 'Choose a date and a local time of day.',
    tr: 'Bir tarih ve yerel saat seçin.',
  },
  ends_before_start: {
    status: 400,
    en: 'The end must come after the start.',
    tr: 'Bitiş, başlangıçtan sonra olmalıdır.',
  },
  invalid_phone: {
    status: 400,
    en: 'Enter a phone number such as 0532 123 45 67.',
    tr: '0532 123 45 67 gibi bir telefon numarası girin.',
  },
  invalid_amount: {
    status: 400,
    en: 'Enter an amount such as 1.500 or 1.500,50.',
    tr: '1.500 veya 1.500,50 gibi bir tutar girin.',
  },
  ambiguous_amount: {
    status: 400,
    en: 'This comma could mark thousands or kuruş. Leave it out (1500), or write two kuruş digits (1,50).',
    tr: 'Bu virgül binlik de kuruş da olabilir. Virgülsüz yazın (1500) ya da kuruşu iki haneyle yazın (1,50).',
  },
  amount_out_of_range: {
    status: 400,
    en: 'Enter an amount from ₺0,01 to ₺10.000.000.',
    tr: '₺0,01 ile ₺10.000.000 arasında bir tutar girin.',
  },
});
