import { Router } from 'express';

export function createExerciseRoutes() {
  return Router();
}
