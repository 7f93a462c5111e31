import { startNativeRuntime } from '../../../../test/nativeModules/nativeRuntime';

jest.useFakeTimers();

function loadPresenter(platform) {
  startNativeRuntime(platform);
  return require('./systemDialog').presentSystemDialog;
}

test('iOS gives a hidden modal time to leave the screen', async () => {
  const presentDialog = jest.fn();

  loadPresenter('ios')(presentDialog);

  await jest.advanceTimersByTimeAsync(99);
  expect(presentDialog).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(presentDialog).toHaveBeenCalled();
});

test('iOS waits for the previous dialog to close', async () => {
  const presentSystemDialog = loadPresenter('ios');
  const presentSecond = jest.fn();
  presentSystemDialog(async () => 'first');
  await jest.advanceTimersByTimeAsync(100);

  presentSystemDialog(presentSecond);

  await jest.advanceTimersByTimeAsync(500);
  expect(presentSecond).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(100);
  expect(presentSecond).toHaveBeenCalled();
});

test('a rejection releases the lock', async () => {
  const presentSystemDialog = loadPresenter('android');
  const failure = presentSystemDialog(() =>
    Promise.reject(new Error('failed')),
  );
  await expect(failure).rejects.toThrow('failed');

  expect(await presentSystemDialog(async () => 'second')).toBe('second');
});

test('the lock expires when a dialog never settles', async () => {
  const presentSystemDialog = loadPresenter('android');
  presentSystemDialog(() => new Promise(() => {}));

  await jest.advanceTimersByTimeAsync(3000);

  expect(await presentSystemDialog(async () => 'second')).toBe('second');
});
