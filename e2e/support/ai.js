/** Answers the app's `method` requests to `path` with `handleRoute`. Returns a function to stop. */
export async function interceptRequests({ page }, method, path, handleRoute) {
  const url = `${process.env.E2E_API_URL}${path}`;
  const handleMatchingRoute = (route) =>
    route.request().method() === method ? handleRoute(route) : route.fallback();
  await page.route(url, handleMatchingRoute);
  return () => page.unroute(url, handleMatchingRoute);
}

export function createProblemHandler(status, code) {
  return (route) =>
    route.fulfill({ status, json: { code }, headers: { 'Access-Control-Allow-Origin': '*' } });
}

/** Lets the server process the request, and loses its response. */
export async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}

export async function askCoach(phone, text) {
  await phone.fill('Ask your coach', text);
  await phone.press('Send');
}

/** Uses up a Starter's AI program with an archived one. */
export function saveArchivedAiProgram({ api }) {
  const days = [{ week: 1, day: 1, items: [] }];
  return api.post('/programs', {
    title: 'First',
    weeks: 4,
    daysPerWeek: 2,
    status: 'archived',
    days,
  });
}
