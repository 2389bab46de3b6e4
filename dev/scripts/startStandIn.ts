import { loadDemoContent } from '../demo';
import { startStandInServer } from '../stand-in/process';
import { runExpo } from './expo';

async function runDevelopmentServers(): Promise<void> {
  // The Go server's address, so that the preview and a phone on this network need no setting.
  const server = await startStandInServer('0.0.0.0', 8080);
  try {
    console.log('Loading the demo content…');
    await loadDemoContent(server);
    await runExpo();
  } finally {
    await server.stop();
  }
}

runDevelopmentServers().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
