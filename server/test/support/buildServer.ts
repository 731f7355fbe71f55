/** Some tests run the production build, which takes a moment to make. */
export default async function buildServer(): Promise<void> {
  await import('../../build');
}
