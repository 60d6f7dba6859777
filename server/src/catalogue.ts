import type { Endpoints } from '@cobbletale/domain';
import { Router } from 'express';

import type { ServerContext } from './context';
import type { Database } from './database/connection';
import type { Handlers } from './http/handlers';
import type { Job } from './jobs/jobQueue';

export function createCatalogueHandlers(_context: ServerContext): Partial<Handlers<Endpoints>> {
  return {};
}

export function createCatalogueRouter(_context: ServerContext): Router {
  return Router();
}

export function createCatalogueJobs(_context: ServerContext): Job[] {
  return [];
}

export async function prepareCatalogue(_db: Database): Promise<void> {}
