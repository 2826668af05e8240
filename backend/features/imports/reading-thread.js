import { readFileSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import { TableRefusal } from '../../platform/tables/refusal.js';
import { readBills } from './bills/read.js';
import { described, shortened } from './messages.js';
import { readRegister } from './register/read.js';

const RECORDS_A_BATCH = 200;
const ROWS_A_BATCH = 1000;
const MOST_IGNORED_HEADINGS = 30;

const KINDS = {
  bills: { read: readBills, rowsIn: ({ lines }) => lines.length },
  register: { read: readRegister, rowsIn: ({ residents, meters }) => residents.length + meters.length },
};

// Batches cross to the server's thread as bytes, which aren't copied, and it unpacks only one at a time.
function inBatches(records, rowsIn) {
  const batches = [];
  for (let start = 0, end = 0; start < records.length; start = end) {
    const limit = Math.min(records.length, start + RECORDS_A_BATCH);
    for (let rows = 0; end < limit && rows < ROWS_A_BATCH; end += 1) rows += rowsIn(records[end]);
    batches.push(new TextEncoder().encode(JSON.stringify(records.slice(start, end))).buffer);
  }
  return batches;
}

function answerFor({ kind, path, building }) {
  const { read, rowsIn } = KINDS[kind];
  try {
    const { records, ignoredHeadings, warnings, problems, facts } = read(readFileSync(path), building);
    return {
      batches: inBatches(records, rowsIn),
      problems,
      facts: {
        ...facts,
        warnings: warnings.map(described),
        ignoredHeadings: ignoredHeadings.slice(0, MOST_IGNORED_HEADINGS).map(shortened),
      },
    };
  } catch (error) {
    if (!(error instanceof TableRefusal)) throw error;
    return { refusal: { code: error.code, ...error.details } };
  }
}

const answer = answerFor(workerData);
parentPort.postMessage(answer, answer.batches);
