import type { Page } from '@playwright/test';
import { databaseStoreContract } from '../../contracts/databaseStoreContract';
import { test } from '../support';

/** Forwards each call to the page's store, and hides the app's own databases. */
async function createRemoteStore(page: Page) {
  const storeHandle = await page.evaluateHandle(
    () => window.devControls.device.databases,
  );
  const callMethod = (handle, methodName, ...args) =>
    handle.evaluate((target, call) => target[call.methodName](...call.args), {
      methodName,
      args,
    });

  return {
    async open(name) {
      const handle = await storeHandle.evaluateHandle(
        (store, fileName) => store.open(fileName),
        name,
      );
      return {
        execute: (...args) => callMethod(handle, 'execute', ...args),
        close: () => callMethod(handle, 'close'),
      };
    },
    async list() {
      const names = await callMethod(storeHandle, 'list');
      return names.filter(name => /^[ab]\.db/.test(name));
    },
    getPath: name => callMethod(storeHandle, 'getPath', name),
    rename: (...args) => callMethod(storeHandle, 'rename', ...args),
    remove: name => callMethod(storeHandle, 'remove', name),
    copyToDirectory: (...args) =>
      callMethod(storeHandle, 'copyToDirectory', ...args),
  };
}

for (const { name, run } of databaseStoreContract) {
  test(name, async ({ page }) => run(await createRemoteStore(page)));
}
