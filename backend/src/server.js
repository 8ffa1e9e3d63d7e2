import {runCommand} from './commands/runCommand.js';
import {waitForStopSignal} from './commands/waitForStopSignal.js';
import {readConfig} from './config/environment.js';
import {startServer} from './startServer.js';

runCommand(async () => {
  const server = await startServer(readConfig(process.env));
  await waitForStopSignal();
  await server.stop();
});
