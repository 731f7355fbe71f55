import express, { Router } from 'express';
import { extname } from 'node:path';

/** The app's web build. Any path that is no file is one of its screens. */
export function serveWebBuild(folder: string): Router {
  const router = Router();
  // These files carry their content's hash in their names.
  for (const hashed of ['_expo', 'assets']) {
    router.use(
      `/${hashed}`,
      express.static(`${folder}/${hashed}`, { immutable: true, maxAge: '1y', fallthrough: false }),
    );
  }
  router.use(express.static(folder));
  router.get('/{*screen}', (request, response, next) => {
    if (extname(request.path)) next();
    else response.sendFile('index.html', { root: folder });
  });
  return router;
}
