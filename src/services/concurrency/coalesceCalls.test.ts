import { coalesceCalls } from './coalesceCalls';

test('calls made during a run share one later run', async () => {
  const events = [];
  let laterCalls;
  const runTask = coalesceCalls(async () => {
    events.push('start');
    laterCalls ??= [runTask(), runTask(), runTask()];
    await Promise.resolve();
    events.push('end');
  });
  await runTask();
  await Promise.all(laterCalls);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
