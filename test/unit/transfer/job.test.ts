import {CancellationError, createCheckpoint} from '../../../models/job';

let time;
let controller;
let onProgress;
let checkpoint;

beforeEach(() => {
  time = 0;
  controller = new AbortController();
  onProgress = jest.fn();
  checkpoint = createCheckpoint(controller.signal, onProgress, () => time);
});

test('a checkpoint throttles progress reports to one per 50 ms', async () => {
  time = 49;
  await checkpoint(0.1);
  time = 50;
  await checkpoint(0.2);
  time = 99;
  await checkpoint(0.3);
  expect(onProgress.mock.calls).toEqual([[0.2]]);
});

test('a checkpoint always reports progress 1', async () => {
  await checkpoint(1);
  expect(onProgress).toHaveBeenCalledWith(1);
});

test('a checkpoint rejects if the signal aborts while it yields', async () => {
  const pending = checkpoint(1);
  controller.abort();
  await expect(pending).rejects.toThrow(CancellationError);
});
