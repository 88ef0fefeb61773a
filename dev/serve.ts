import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

const port = process.env.PORT || '8081';

const expo = async (...args: string[]) => {
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        // Or it downloads a phone debugger, and announces itself on the local network.
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_PUBLIC_FOLDER: 'dev/browser/public',
      },
    },
  );
  const passOn = (signal: NodeJS.Signals) => child.kill(signal);
  process.on('SIGINT', passOn).on('SIGTERM', passOn);
  const [code] = await once(child, 'exit');
  process.off('SIGINT', passOn).off('SIGTERM', passOn);
  if (code !== 0 || child.killed) process.exit(code ?? 1);
};

const preview = async () => {
  const folder = `dist/preview-${port}`;
  await expo('export', '-p', 'web', '--source-maps', '--output-dir', folder);
  const serve = sirv(folder, {
    etag: true,
    // All but the page itself have a hash in their name.
    setHeaders: (response, path) =>
      response.setHeader(
        'Cache-Control',
        /^\/(_expo|assets)\//.test(path)
          ? 'max-age=31536000, immutable'
          : 'no-cache',
      ),
  });
  createServer(serve).listen(Number(port), 'localhost', () =>
    console.log(`Stampwell is at http://localhost:${port}`),
  );
};

if (process.argv[2] === 'preview') preview();
else expo('start', '--web', '--localhost', '--port', port);
