import { Router } from 'express';

export function createAiCoachRoutes() {
  return Router();
}
