import path from 'node:path';
import express from 'express';
import helmet from 'helmet';
import { rejectUnknownRoute } from '../middleware/errorHandler.js';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../admin/dist');

// Every URL of the site is relative, so it needs no upgrade-insecure-requests, which would break
// plain HTTP on a LAN address.
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    imgSrc: ["'self'", 'data:'],
    fontSrc: ["'self'", 'data:'],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    objectSrc: ["'none'"],
  },
};

function sendIndexPage(request, response) {
  response.sendFile('index.html', { root: BUILD_DIRECTORY }, (error) => {
    if (!error || response.headersSent) return;
    response.status(503).type('text').send('admin/dist/index.html is missing; run `npm run build`');
  });
}

/** Serves the staff site's build. Any path that is not a file belongs to its client-side router. */
export function createAdminSiteRouter() {
  const router = express.Router();
  router.use(helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }));
  router.use(
    '/assets',
    // Each file name includes a hash of its content.
    express.static(path.join(BUILD_DIRECTORY, 'assets'), { immutable: true, maxAge: '1y' }),
    rejectUnknownRoute,
  );
  router.use(express.static(BUILD_DIRECTORY));
  router.get('/{*path}', sendIndexPage);
  return router;
}
