import { mapValues } from 'lodash';
import { withSandbox } from './sandbox';

export interface Fault {
  callIndex: number;
  /** An `error` fails one call. A `crash` also fails every later call, cleanup included. */
  mode: 'error' | 'crash';
}

/** A crash at a query leaves the same files as a crash at the next write. */
function listFaultModes(call: string): Fault['mode'][] {
  return /^\s*select/i.test(call) ? ['error'] : ['error', 'crash'];
}

/** Wraps every SQL statement and every file, database-file and key-value call of `device`. */
export function createFaultyDevice(device) {
  const connections = [];
  let calls: string[] = [];
  let activeFault: Fault | null = null;

  function recordCall(description: string) {
    const index = calls.push(description) - 1;
    const hasCrashed =
      activeFault?.mode === 'crash' && index > activeFault.callIndex;
    if (index === activeFault?.callIndex || hasCrashed) {
      throw new Error(`Injected fault at call ${index}: ${description}`);
    }
  }

  function wrapStore(storeName: string) {
    return mapValues(
      device[storeName],
      (method, methodName) =>
        async (...parameters) => {
          recordCall(`${storeName}.${methodName}`);
          return method(...parameters);
        },
    );
  }

  async function openConnection(name: string) {
    recordCall('databases.open');
    const connection = await device.databases.open(name);
    connections.push(connection);
    return {
      close: connection.close,
      async execute(statement: string, parameters) {
        recordCall(statement);
        return connection.execute(statement, parameters);
      },
    };
  }

  /** Returns the calls that `task` made. After a crash, every connection is closed. */
  async function runWithFault(
    fault: Fault | null,
    task: () => Promise<unknown>,
  ) {
    calls = [];
    activeFault = fault;
    const [outcome] = await Promise.allSettled([task()]);
    activeFault = null;
    if (fault?.mode === 'crash') {
      await Promise.all(connections.map(connection => connection.close()));
    }
    return {
      calls: [...calls],
      isAcknowledged: outcome.status === 'fulfilled',
    };
  }

  return {
    ...device,
    files: wrapStore('files'),
    keyValues: wrapStore('keyValues'),
    databases: {
      ...wrapStore('databases'),
      getPath: device.databases.getPath,
      open: openConnection,
    },
    runWithFault,
  };
}

/** Calls `checkFault` for each mode at each of `callIndexes`, and names the fault that fails it. */
export async function checkEachFault(
  calls: string[],
  checkFault,
  callIndexes = [...calls.keys()],
) {
  for (const callIndex of callIndexes) {
    for (const mode of listFaultModes(calls[callIndex])) {
      await checkFault({ callIndex, mode }).catch(error => {
        throw new Error(
          `Failed after ${mode} at call ${callIndex}: ${calls[callIndex]}`,
          { cause: error },
        );
      });
    }
  }
  return callIndexes.flatMap(index => listFaultModes(calls[index])).length;
}

/** Runs `runScenario` with no fault to get its calls, then with each fault at each call. */
export async function checkEveryCall(label: string, runScenario) {
  const checkFault = fault => withSandbox(device => runScenario(device, fault));
  const faultCount = await checkEachFault(await checkFault(null), checkFault);
  process.stdout.write(`${faultCount} faults injected into ${label}\n`);
}
