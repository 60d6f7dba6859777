import { RefusalError } from '@cobbletale/domain';
import { Router } from 'express';

import { getStoredPath } from './mediaFiles';
import { MEDIA_ROUTE } from './mediaKeys';

const STORED_FILE_NAME = /^[\da-f]{32}(-small)?\.\w{3,4}$/;
const CACHING = { immutable: true, maxAge: '1y' };
const RANGE_NOT_SATISFIABLE = 416;

function createUnknownFileRefusal(): RefusalError {
  return new RefusalError('not_found', 'No stored file has this name');
}

/** Serves stored files to whoever holds their URL, with Range support. */
export function createMediaRouter(mediaDir: string): Router {
  return Router().get(`${MEDIA_ROUTE}/:fileName`, (request, response, next) => {
    const { fileName } = request.params;
    if (!STORED_FILE_NAME.test(fileName)) throw createUnknownFileRefusal();
    response.sendFile(
      getStoredPath(fileName),
      { root: mediaDir, ...CACHING },
      (error?: NodeJS.ErrnoException & { status?: number }) => {
        // Players abort a request whenever they seek.
        if (!error || error.code === 'ECONNABORTED' || error.syscall === 'write') return;
        if (error.status === RANGE_NOT_SATISFIABLE)
          response.status(error.status).set('Cache-Control', 'no-store').end();
        else next(error.code === 'ENOENT' ? createUnknownFileRefusal() : error);
      },
    );
  });
}
