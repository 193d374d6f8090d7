import {z} from 'zod';
import {startSimulator} from './simulator';

const USAGE = 'Usage: npm run simulate -- SEED_COUNT [FIRST_SEED]';
const positive = z.coerce.number().int().positive();

async function main(count: number, firstSeed: number) {
  const simulator = await startSimulator();
  const totals: Record<string, number> = {};
  let failures = 0;
  try {
    for (let seed = firstSeed; seed < firstSeed + count; seed += 1) {
      const {failure, events} = await simulator.play(seed);
      for (const {kind, detail} of events) {
        totals[kind] = (totals[kind] ?? 0) + 1;
        if (count === 1) {
          console.log(`${kind}: ${detail}`);
        }
      }
      if (failure !== null) {
        failures += 1;
        console.log(`Seed ${seed} failed. ${failure}`);
      }
    }
  } finally {
    await simulator.close();
  }
  console.table(Object.fromEntries(Object.entries(totals).sort()));
  console.log(`${count - failures} of ${count} seeds kept the promise.`);
  process.exitCode = failures > 0 ? 1 : 0;
}

const [seedCount, first = '1'] = process.argv.slice(2);
const parsed = z.tuple([positive, positive]).safeParse([seedCount, first]);
if (parsed.success) {
  void main(...parsed.data);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
