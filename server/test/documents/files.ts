import type { School } from '../support/school';

export const TEN_MB = 10 * 1024 * 1024;

/** A PDF header, then the given words over and over. */
export const pdfOf = (words: string, sizeBytes = 2000) =>
  Buffer.concat([Buffer.from('%PDF-1.7\n'), Buffer.alloc(sizeBytes, words)], sizeBytes);

/** One teal pixel. */
export const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGMw2rMWAAK/AZx4cEzQAAAAAElFTkSuQmCC',
  'base64',
);

export const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

export const asFile = (content: Buffer | string, name = 'sözleşme.pdf') => ({
  file: new File([Buffer.from(content)], name, { type: 'application/pdf' }),
});

export async function consentingStudent(school: School, name?: string) {
  const student = await school.addStudent(name);
  await school.owner.call('recordConsent', { id: student.id, givenBy: 'Aylin Işık' });
  return student;
}
