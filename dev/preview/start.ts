/** `npm run preview` serves the app in a browser, against the API of `npm run dev:server`. */
import { spawnPreview } from './spawnPreview';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8090);
const API_URL =
  process.env.EXPO_PUBLIC_API_URL || `http://127.0.0.1:${process.env.API_PORT || 8000}`;

async function startPreview(): Promise<void> {
  const response = await fetch(`${API_URL}/health`).catch(() => null);
  if (!response?.ok) {
    console.warn(`No API answers at ${API_URL}. Run \`npm run dev:server\` in another terminal.`);
  }

  const metro = spawnPreview(PREVIEW_PORT, { EXPO_PUBLIC_API_URL: API_URL }, 'inherit');
  metro.once('exit', (exitCode) => (process.exitCode = exitCode ?? 0));
}

void startPreview();
