import path from 'node:path';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Serves the app's web build. Its own links, such as /app/items/…, get the one page. */
export function webApp(webRoot) {
  const hashedFiles = (folder) =>
    expressStaticGzip(path.join(webRoot, folder), {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { immutable: true, maxAge: '1y', fallthrough: false },
    });

  return express
    .Router()
    .use('/_expo', hashedFiles('_expo'))
    .use('/assets', hashedFiles('assets'))
    .use(express.static(webRoot, { index: false, redirect: false }))
    .get('/{*link}', (_, response) =>
      response.sendFile('index.html', {
        root: webRoot,
        headers: { 'Cache-Control': 'no-cache' },
      }),
    );
}
