import {
  checkConsecutiveNumbers,
  checkInvariants,
  checkUniqueNumbers,
} from './simulation/invariants.js';
import {Simulation} from './simulation/Simulation.js';
import {startRestorableServer} from './support/restorableServer.js';

const STEP_COUNT = 90;

/** `text` is one seed, or a range such as `1-200`. */
function parseSeeds(text) {
  const [first, last = first] = text.split('-').map(Number);
  return Array.from({length: last - first + 1}, (_, index) => first + index);
}

const SEEDS = parseSeeds(process.env.SIMULATION_SEEDS ?? '1-2');

let server;
let simulation;

beforeAll(async () => {
  server = await startRestorableServer();
});
afterEach(() => simulation.stop());
afterAll(() => server.stop());

test.each(SEEDS)('network and accounting faults, seed %i', async seed => {
  simulation = new Simulation(server, seed);
  await simulation.start();

  await simulation.runSteps(STEP_COUNT);
  await simulation.settle();

  await checkInvariants(simulation);
  await checkConsecutiveNumbers(simulation);
});

test.each(SEEDS)('a restore amid the same faults, seed %i', async seed => {
  simulation = new Simulation(server, seed);
  await simulation.start();

  await simulation.runSteps(STEP_COUNT / 3);
  const backup = await server.createBackup();
  await simulation.runSteps(STEP_COUNT / 3);
  await simulation.restoreServer(backup);
  await simulation.runSteps(STEP_COUNT / 3);
  await simulation.settle();

  await checkInvariants(simulation);
  await checkUniqueNumbers(simulation);
});
