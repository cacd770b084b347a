import { Router } from 'express';

export function createImportRoutes() {
  return Router();
}
