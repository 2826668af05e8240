import { listen, phone } from '../phone';

export const appState = {
  get currentState() {
    return phone.appState;
  },
  addEventListener: (type, listener) => listen(type === 'change' ? 'appState' : type, listener),
};

let probeUrl = 'https://clients3.google.com/generate_204';

export const netInfo = {
  configure({ reachabilityUrl }) {
    probeUrl = reachabilityUrl;
  },
  addEventListener(listener) {
    if (!probeUrl.endsWith('/health')) throw new Error(`NetInfo would probe ${probeUrl}`);
    listener({ type: 'wifi', isInternetReachable: null });
    return listen('network', listener).remove;
  },
};

export const taskManager = { defineTask: (name, task) => phone.tasks.set(name, task) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name, options) {
    if (!phone.tasks.has(name)) throw new Error(`Task '${name}' is not defined.`);
    phone.backgroundTasks.set(name, options);
  },
  unregisterTaskAsync: async (name) => void phone.backgroundTasks.delete(name),
};
