type WorkerMethods = Record<string, (...args: never[]) => unknown>;

interface RpcRequest {
  id: number;
  method: string;
  args: never[];
}

interface RpcResponse {
  id: number;
  result?: unknown;
  error?: unknown;
}

/** Worker side. Requests run one at a time, in order of arrival. */
export function serveMethods(methods: WorkerMethods) {
  async function handleRequest({ id, method, args }: RpcRequest) {
    try {
      self.postMessage({ id, result: await methods[method]?.(...args) });
    } catch (error) {
      self.postMessage({ id, error });
    }
  }

  let queue = Promise.resolve();
  self.onmessage = (event: MessageEvent<RpcRequest>) => {
    queue = queue.then(() => handleRequest(event.data));
  };
}

/** Document side. The worker starts on the first call. */
export function createWorkerClient<Methods extends WorkerMethods>(
  createWorker: () => Worker,
) {
  const pendingCalls = new Map<number, PromiseWithResolvers<unknown>>();
  let worker: Worker | undefined;
  let nextId = 0;

  function startWorker() {
    const newWorker = createWorker();
    newWorker.onmessage = ({ data }: MessageEvent<RpcResponse>) => {
      const call = pendingCalls.get(data.id);
      pendingCalls.delete(data.id);
      if ('error' in data) {
        call?.reject(data.error);
      } else {
        call?.resolve(data.result);
      }
    };
    newWorker.onerror = event => {
      const error = new Error(`A worker failed: ${event.message}`);
      pendingCalls.forEach(call => call.reject(error));
    };
    return newWorker;
  }

  return function callWorker<Name extends keyof Methods>(
    method: Name,
    ...args: Parameters<Methods[Name]>
  ) {
    const id = nextId++;
    const call = Promise.withResolvers();
    pendingCalls.set(id, call);
    worker ??= startWorker();
    worker.postMessage({ id, method, args });
    return call.promise as Promise<Awaited<ReturnType<Methods[Name]>>>;
  };
}
