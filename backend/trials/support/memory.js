import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

export const MEGABYTE = 1024 * 1024;
export const withoutProc = !existsSync('/proc/self/status') && 'needs /proc to read memory use';

function readProc(path) {
  try {
    return readFileSync(`/proc/${path}`, 'utf8');
  } catch {
    // The process has just ended.
    return '';
  }
}

const megabytesOf = (pid, field) =>
  Number(new RegExp(`${field}:\\s*(\\d+)`).exec(readProc(`${pid}/status`))?.[1] ?? 0) / 1024;

/** The server's resident memory, and what the processes that it started don't share with it. */
export function residentMegabytes(pid) {
  const children = readProc(`${pid}/task/${pid}/children`).split(' ').filter(Boolean);
  // A child that has not yet become its own program still shows the server's pages.
  const started = children.filter((child) => readProc(`${child}/cmdline`) !== readProc(`${pid}/cmdline`));
  return started.reduce((sum, child) => sum + megabytesOf(child, 'RssAnon'), megabytesOf(pid, 'VmRSS'));
}

/** The highest `residentMegabytes` seen while `work` runs. */
export async function peakMegabytesDuring(pid, work) {
  let peak = 0;
  const sampler = setInterval(() => (peak = Math.max(peak, residentMegabytes(pid))), 10);
  await work().finally(() => clearInterval(sampler));
  return Math.round(Math.max(peak, megabytesOf(pid, 'VmHWM')));
}

/** Makes that process's allocations fail past the cap. Gives whether it could. */
export const capMemory = (pid, megabytes) =>
  spawnSync('prlimit', [`--pid=${pid}`, `--data=${megabytes * MEGABYTE}`]).status === 0;
