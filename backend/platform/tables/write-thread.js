import { parentPort, workerData } from 'node:worker_threads';
import { tableBytes } from './write-formats.js';

parentPort.postMessage(await tableBytes(workerData));
