import { Router } from 'express';

export function createProgramDesignRoutes() {
  return Router();
}
