import concurrently from 'concurrently';
import { EXPO_ENVIRONMENT } from './support/expoEnvironment.mjs';

const apiPort = process.env.PORT ?? '3000';
const metroPort = process.env.METRO_PORT ?? '8081';

console.log(`Browser preview and dev client: http://localhost:${metroPort}`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run dev --silent --prefix server', env: { PORT: apiPort } },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${metroPort}`,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: apiPort },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

// concurrently has already printed the output of the command that failed.
result.catch(() => process.exit(1));
