import { Router } from 'express';

export function createCoachingRoutes() {
  return Router();
}
