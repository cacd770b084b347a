import { Router } from 'express';
import { createClientRoutes } from './clients/routes.js';
import { createInboxRoutes } from './inbox/routes.js';
import { createLinkRoutes } from './links/routes.js';

export function createCoachingRoutes(dependencies) {
  return Router().use(
    createLinkRoutes(dependencies),
    createInboxRoutes(dependencies),
    createClientRoutes(dependencies),
  );
}
