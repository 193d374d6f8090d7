import {z} from 'zod';
import {startSimulator} from './simulator';

const USAGE = 'Usage: npm run simulate -- SEED_COUNT [FIRST_SEED]';
const positive = z.coerce.number().int().positive();

async function main(count: number, firstSeed: number) {
  const simulator = await startSimulator();
  const totals: Record<string, number> = {};
  let [played, kept] = [0, 0];
  // Ends after the current seed, so that the database is still dropped.
  process.on('SIGINT', () => (count = 0));
  try {
    while (played < count) {
      const seed = firstSeed + played;
      const {failure, events} = await simulator.play(seed);
      for (const {kind, detail} of events) {
        totals[kind] = (totals[kind] ?? 0) + 1;
        if (count === 1) {
          console.log(`${kind}: ${detail}`);
        }
      }
      played += 1;
      if (failure === null) {
        kept += 1;
      } else {
        console.log(`Seed ${seed} failed. ${failure}`);
      }
      if (played % 100 === 0 || played >= count) {
        console.log(`${kept} of ${played} seeds kept the promise.`);
      }
    }
  } finally {
    await simulator.close();
  }
  console.table(Object.fromEntries(Object.entries(totals).sort()));
  process.exitCode = kept < played ? 1 : 0;
}

const [seedCount, first = '1'] = process.argv.slice(2);
const parsed = z.tuple([positive, positive]).safeParse([seedCount, first]);
if (parsed.success) {
  void main(...parsed.data);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
