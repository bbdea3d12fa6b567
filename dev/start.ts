import concurrently from 'concurrently';
import { parseArgs } from 'node:util';

const { lan: isOpenToLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

const { result } = concurrently(
  [
    {
      name: 'server',
      cwd: 'server',
      command: `poetry run python -m dev --host ${isOpenToLan ? '0.0.0.0' : '127.0.0.1'} --port 8000`,
      env: { PYTHONUNBUFFERED: '1' },
    },
    {
      name: 'app',
      command: `expo start dev --dev-client --port 8081 --host ${isOpenToLan ? 'lan' : 'localhost'}`,
      // Offline mode skips Expo's account and version requests, which the project does not use.
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['magenta', 'blue'] },
);

result.catch(() => {
  process.exitCode = 1;
});
