import {startTestServer} from '../support/test-server';
import {takeStep} from './steps';
import {judgeAccount} from './verdict';
import {createWorld, EMAILS, type World} from './world';

const STEPS_PER_SEED = 50;
/** Two or three records, so that most downloads take several pages. */
const PULL_PAGE_BYTES = 700;

interface Outcome {
  /** Null if the promise held. */
  failure: string | null;
  events: World['events'];
}

export type Simulator = Awaited<ReturnType<typeof startSimulator>>;

/** One real server and database, on which seeds are played one after another. */
export async function startSimulator() {
  const server = await startTestServer();
  const limits = {...server.limits, pageBytes: PULL_PAGE_BYTES};
  const emptyDump = await server.dump();

  async function play(seed: number): Promise<Outcome> {
    Object.assign(server.limits, limits);
    server.logs.length = 0;
    await server.restore(emptyDump);
    const world = await createWorld(server, seed);
    world.dumps.push(world.dice.chance(0.3) ? emptyDump : await server.dump());
    try {
      for (let step = 0; step < STEPS_PER_SEED; step += 1) {
        await takeStep(world);
      }
      Object.assign(server.limits, limits);
      for (const email of EMAILS) {
        await judgeAccount(world, email);
      }
      return {failure: null, events: world.events};
    } catch (error) {
      return {failure: error.message, events: world.events};
    } finally {
      world.phones.forEach(phone => phone.link.close());
    }
  }

  return {play, close: server.close};
}
