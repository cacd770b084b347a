import { Router } from 'express';

export function createMealEstimateRoutes() {
  return Router();
}
