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

export const clipboard = {
  async setStringAsync(text) {
    phone.clipboard = text;
    return true;
  },
};

/** Android refuses to hand another app a file:// address, and rejects when no app takes the type. */
export const intentLauncher = {
  async startActivityAsync(action, { data, type, flags }) {
    if (data?.startsWith('file:')) throw new Error('FileUriExposedException');
    if (!phone.viewableTypes.includes(type)) throw new Error('No Activity found to handle Intent');
    phone.intents.push({ action, data, type, flags });
    return { resultCode: 0 };
  },
};
