import { exitWithReason } from '@kursiva/server/runCommand';
import { serveForDevelopment } from './serveForDevelopment';

await serveForDevelopment().catch(exitWithReason);
