import { Cron } from 'croner';

/**
 * Every job runs once at start, which covers the time that the server was down, and then by its cron
 * pattern. Every instance runs every job, so a job finds its due work inside its own write.
 * A long job may be `background`, which is left to its pattern alone, and may have a `cancel()`.
 * One that deletes, expires or cancels by age sets `purges`, and waits while the clock is in doubt.
 */
export function createJobs(jobs, { feed, clock, log }) {
  const running = new Map();
  let timers = [];

  async function runUnlessHeld(job) {
    await feed.settle();
    if (!(job.purges && (await clock.hasJumped()))) await job.run();
  }

  function run(job) {
    if (!running.has(job)) {
      const finished = runUnlessHeld(job)
        .catch((err) => log.error({ err, job: job.name }, 'a job failed'))
        .finally(() => running.delete(job));
      running.set(job, finished);
    }
    return running.get(job);
  }

  return {
    async runOverdue() {
      for (const job of jobs.filter(({ background }) => !background)) await run(job);
    },
    async runAll() {
      await Promise.all(running.values());
      for (const job of jobs) await run(job);
    },
    schedule() {
      timers = jobs.map((job) => new Cron(job.every, () => run(job)));
    },
    async stop() {
      timers.forEach((timer) => timer.stop());
      jobs.forEach((job) => job.cancel?.());
      await Promise.all(running.values());
    },
  };
}
