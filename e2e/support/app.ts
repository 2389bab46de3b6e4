/** Importing this module gives each test a phone and a Go server of its own. */
import { setUpDevice, tearDownDevice } from './device';
import { server, startTestServer } from './server';

export { fillField, findButton, launchApp, network, pressControl, setAirplaneMode } from './device';

beforeEach(async () => {
  await startTestServer();
  await setUpDevice(server.url);
});

afterEach(async () => {
  await tearDownDevice();
  await server.stop();
});
