import { Router } from 'express';

export function createMediaRoutes() {
  return Router();
}
