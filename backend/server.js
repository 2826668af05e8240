import { FEATURES } from './features/index.js';
import { nightlyBackup } from './platform/backup/automatic.js';
import { openContext } from './platform/context.js';
import { buildApp } from './platform/http/app.js';
import { closeGently, listen } from './platform/http/listening.js';
import { createJobs } from './platform/jobs.js';
import { recordingFailures } from './platform/sms/failures.js';
import { openSms } from './platform/sms/index.js';

async function startFeatures(context) {
  const features = [];
  for (const [name, start] of Object.entries(FEATURES)) {
    const feature = { name, ...(await start(context)) };
    for (const [type, presenter] of Object.entries(feature.events ?? {}))
      context.presenters.set(type, presenter);
    for (const [kind, rule] of Object.entries(feature.photos ?? {})) context.photoRules.set(kind, rule);
    context.hooks.push(feature.hooks ?? {});
    features.push(feature);
  }
  return features;
}

/** Migrates the database, runs overdue jobs, then listens. */
export async function startServer(config, log) {
  const sms = await openSms(config, log);
  const context = await openContext(config, log);
  context.sms = recordingFailures(context, sms);
  try {
    const features = await startFeatures(context);
    const app = await buildApp(context, features);
    const jobs = createJobs(
      [
        context.clock.job,
        ...features.flatMap((feature) => feature.jobs ?? []),
        ...(config.backups ? [nightlyBackup(context)] : []),
      ],
      context,
    );
    await jobs.runOverdue();
    const url = await listen(app, config);
    jobs.schedule();

    async function stop() {
      await Promise.all([closeGently(app), jobs.stop()]);
      await context.close();
    }
    return { url, context, runJobs: jobs.runAll, stop };
  } catch (error) {
    await context.close();
    throw error;
  }
}
