import {runCommand} from './commands/runCommand.js';
import {readConfig} from './config/environment.js';
import {startServer} from './startServer.js';

runCommand(async () => {
  const server = await startServer(readConfig(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => runCommand(server.stop));
  }
});
