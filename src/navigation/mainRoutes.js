import { routes as aiCoachRoutes } from '../features/ai-coach/routes';
import { routes as assessmentsRoutes } from '../features/assessments/routes';
import { routes as bodyRoutes } from '../features/body/routes';
import { routes as coachingRoutes } from '../features/coaching/routes';
import { routes as exercisesRoutes } from '../features/exercises/routes';
import { routes as historyRoutes } from '../features/history/routes';
import { routes as importsRoutes } from '../features/imports/routes';
import { routes as nutritionRoutes } from '../features/nutrition/routes';
import { routes as programDesignerRoutes } from '../features/program-designer/routes';
import { routes as programsRoutes } from '../features/programs/routes';
import { routes as readinessRoutes } from '../features/readiness/routes';
import { routes as settingsRoutes } from '../features/settings/routes';
import { routes as subscriptionRoutes } from '../features/subscription/routes';
import { routes as supplementsRoutes } from '../features/supplements/routes';
import { routes as trainRoutes } from '../features/train/routes';
import { routes as workoutRoutes } from '../features/workout/routes';
import { TabNavigator } from './TabNavigator';

export const MAIN_ROUTES = [
  { name: 'Tabs', component: TabNavigator },
  ...aiCoachRoutes,
  ...assessmentsRoutes,
  ...bodyRoutes,
  ...coachingRoutes,
  ...exercisesRoutes,
  ...historyRoutes,
  ...importsRoutes,
  ...nutritionRoutes,
  ...programDesignerRoutes,
  ...programsRoutes,
  ...readinessRoutes,
  ...settingsRoutes,
  ...subscriptionRoutes,
  ...supplementsRoutes,
  ...trainRoutes,
  ...workoutRoutes,
];
