import { Router } from 'express';

export function createFoodRoutes() {
  return Router();
}
