openapi: 3.0.3
info:
  title: Tercet API
  version: 1.0.0
  description: A JSON body is limited to 1 MiB and an uploaded file to 20 MiB.
security:
  - bearerAuth: []
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
paths:
  /health: { $ref: './openapi/sync.yaml#/paths/health' }
  /sync/changes: { $ref: './openapi/sync.yaml#/paths/changes' }
  /auth/signup: { $ref: './openapi/auth.yaml#/paths/signup' }
  /auth/login: { $ref: './openapi/auth.yaml#/paths/login' }
  /auth/code/request: { $ref: './openapi/auth.yaml#/paths/codeRequest' }
  /auth/code/verify: { $ref: './openapi/auth.yaml#/paths/codeVerify' }
  /auth/refresh: { $ref: './openapi/auth.yaml#/paths/refresh' }
  /auth/logout: { $ref: './openapi/auth.yaml#/paths/logout' }
  /account: { $ref: './openapi/account.yaml#/paths/account' }
  /account/email-verification: { $ref: './openapi/account.yaml#/paths/emailVerification' }
  /account/password: { $ref: './openapi/account.yaml#/paths/password' }
  /account/export: { $ref: './openapi/account.yaml#/paths/export' }
  /profile: { $ref: './openapi/profile.yaml#/paths/profile' }
  /profile/role: { $ref: './openapi/profile.yaml#/paths/role' }
  /check-ins/{date}: { $ref: './openapi/readiness.yaml#/paths/checkIn' }
  /body-entries/{id}: { $ref: './openapi/body.yaml#/paths/bodyEntry' }
  /assessment-results/{id}: { $ref: './openapi/wellness.yaml#/paths/assessmentResult' }
  /supplement-items/{id}: { $ref: './openapi/wellness.yaml#/paths/supplementItem' }
  /supplement-logs/{id}: { $ref: './openapi/wellness.yaml#/paths/supplementLog' }
  /exercises: { $ref: './openapi/exercises.yaml#/paths/exercises' }
  /custom-exercises/{id}: { $ref: './openapi/exercises.yaml#/paths/customExercise' }
  /programs: { $ref: './openapi/program-design.yaml#/paths/programs' }
  /programs/{id}: { $ref: './openapi/programs.yaml#/paths/program' }
  /sessions/{id}: { $ref: './openapi/training.yaml#/paths/session' }
  /set-entries/{id}: { $ref: './openapi/training.yaml#/paths/setEntry' }
  /exercise-settings/{id}: { $ref: './openapi/training.yaml#/paths/exerciseSetting' }
  /imports/workouts: { $ref: './openapi/imports.yaml#/paths/workoutImports' }
  /imports/workouts/{id}: { $ref: './openapi/imports.yaml#/paths/workoutImport' }
  /meals/{id}: { $ref: './openapi/nutrition.yaml#/paths/meal' }
  /nutrition-targets/{date}: { $ref: './openapi/nutrition.yaml#/paths/nutritionTarget' }
  /foods: { $ref: './openapi/foods.yaml#/paths/foodSearch' }
  /foods/common: { $ref: './openapi/foods.yaml#/paths/commonFoods' }
  /foods/barcode/{barcode}: { $ref: './openapi/foods.yaml#/paths/foodByBarcode' }
  /foods/{id}: { $ref: './openapi/nutrition.yaml#/paths/customFood' }
  /media: { $ref: './openapi/media.yaml#/paths/media' }
  /media/{photoKey}: { $ref: './openapi/media.yaml#/paths/photo' }
  /ai/program: { $ref: './openapi/program-design.yaml#/paths/programDesign' }
  /ai/meal: { $ref: './openapi/meal-estimates.yaml#/paths/mealEstimate' }
  /ai/chat: { $ref: './openapi/ai-coach.yaml#/paths/chat' }
  /ai/chat/{id}: { $ref: './openapi/ai-coach.yaml#/paths/chatTurn' }
  /invites/{inviteCode}: { $ref: './openapi/coaching-links.yaml#/paths/invitePage' }
  /coach-links: { $ref: './openapi/coaching-links.yaml#/paths/links' }
  /coach-links/preview: { $ref: './openapi/coaching-links.yaml#/paths/preview' }
  /coach-links/accept: { $ref: './openapi/coaching-links.yaml#/paths/accept' }
  /coach-links/coaches: { $ref: './openapi/coaching-links.yaml#/paths/coaches' }
  /coach-links/{id}: { $ref: './openapi/coaching-links.yaml#/paths/link' }
  /coach-links/{id}/resend: { $ref: './openapi/coaching-links.yaml#/paths/resend' }
  /coach-links/{id}/messages: { $ref: './openapi/coaching-inbox.yaml#/paths/messages' }
  /coach-links/{id}/messages/{messageId}: { $ref: './openapi/coaching-inbox.yaml#/paths/message' }
  /coach-links/{id}/check-ins: { $ref: './openapi/coaching-inbox.yaml#/paths/checkIns' }
  /coach-links/{id}/check-ins/{checkInId}: { $ref: './openapi/coaching-inbox.yaml#/paths/checkIn' }
  /coach-links/{id}/photos/{photoKey}: { $ref: './openapi/coaching-inbox.yaml#/paths/photo' }
  /coach-links/{id}/read-receipts: { $ref: './openapi/coaching-inbox.yaml#/paths/readReceipts' }
  /coach-links/{id}/sessions: { $ref: './openapi/coaching-clients.yaml#/paths/sessions' }
  /coach-links/{id}/sessions/{sessionId}: { $ref: './openapi/coaching-clients.yaml#/paths/session' }
  /coach-links/{id}/readiness: { $ref: './openapi/coaching-clients.yaml#/paths/readiness' }
  /coach-links/{id}/active-program: { $ref: './openapi/coaching-clients.yaml#/paths/activeProgram' }
  /coach-links/{id}/programs: { $ref: './openapi/coaching-clients.yaml#/paths/programs' }
  /coach-links/{id}/programs/{programId}: { $ref: './openapi/coaching-clients.yaml#/paths/program' }
