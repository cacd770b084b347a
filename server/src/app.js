import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import { handleError } from './http/handleError.js';
import { createLogger, createRequestLogger } from './logging.js';
import { createAccountRoutes } from './modules/account/routes.js';
import { createAiCoachRoutes } from './modules/ai-coach/routes.js';
import { createAuthentication } from './modules/auth/createAuthentication.js';
import { createAuthRoutes } from './modules/auth/routes.js';
import { createCoachingRoutes } from './modules/coaching/routes.js';
import { createExerciseRoutes } from './modules/exercises/routes.js';
import { createFoodRoutes } from './modules/foods/routes.js';
import { createHealthRoutes } from './modules/health/routes.js';
import { createImportRoutes } from './modules/imports/routes.js';
import { createMealEstimateRoutes } from './modules/meal-estimates/routes.js';
import { createMediaRoutes } from './modules/media/routes.js';
import { createProfileRoutes } from './modules/profile/routes.js';
import { createProgramDesignRoutes } from './modules/program-design/routes.js';
import { createRecordRoutes } from './modules/records/routes.js';

const API_SPEC_PATH = fileURLToPath(new URL('../openapi.yaml', import.meta.url));
const MAX_JSON_BYTES = 1024 * 1024;
const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;

const ROUTE_FACTORIES = [
  createRecordRoutes,
  createHealthRoutes,
  createAuthRoutes,
  createAccountRoutes,
  createProfileRoutes,
  createExerciseRoutes,
  createFoodRoutes,
  createMediaRoutes,
  createMealEstimateRoutes,
  createProgramDesignRoutes,
  createAiCoachRoutes,
  createCoachingRoutes,
  createImportRoutes,
];

// A phone's HTTP cache would otherwise keep health data on disk after sign-out.
function preventCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** @param dependencies `{ config, database, mailer, languageModel, mediaStore, logger }` */
export function createApp(dependencies) {
  const { config, logger = createLogger() } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.use(createRequestLogger(logger), helmet(), compression());
  app.use(preventCaching);
  app.use(express.json({ limit: MAX_JSON_BYTES }));
  app.use(createAuthentication(dependencies));
  app.use(
    OpenApiValidator.middleware({
      apiSpec: API_SPEC_PATH,
      $refParser: { mode: 'dereference' },
      ajvFormats: { mode: 'full' },
      validateResponses: config.shouldValidateResponses ?? false,
      validateSecurity: { handlers: { bearerAuth: (request) => Boolean(request.user) } },
      fileUploader: { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10 } },
    }),
  );
  app.use(ROUTE_FACTORIES.map((createRoutes) => createRoutes(dependencies)));
  app.use(handleError);
  return app;
}
