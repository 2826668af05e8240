import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from './refusal.js';

const { moduleUrl, name, input } = workerData;
try {
  const work = (await import(moduleUrl))[name];
  parentPort.postMessage({ result: await work(input) });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  const { status, code, message, details } = error;
  parentPort.postMessage({ refusal: { status, code, message, details } });
}
