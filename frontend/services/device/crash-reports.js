// Sentry is fetched only when there is a DSN. Reports are cut down to an allow-list, since an error's
// message, a console line or an address can quote what somebody typed.

const withoutQuery = (url) => url?.replace(/[?#].*/s, '');

function safeBreadcrumb({ type, category, timestamp, data }) {
  if (category !== 'xhr' && category !== 'fetch') return null;
  const { method, status_code, url } = data ?? {};
  return { type, category, timestamp, data: { method, status_code, url: withoutQuery(url) } };
}

function safeException({ type, mechanism, stacktrace }) {
  const frames = stacktrace?.frames?.map((frame) => ({ ...frame, filename: withoutQuery(frame.filename) }));
  return { type, mechanism, stacktrace: { frames } };
}

function safeEvent({
  event_id,
  timestamp,
  level,
  platform,
  release,
  dist,
  environment,
  sdk,
  debug_meta,
  contexts,
  exception,
  breadcrumbs,
}) {
  if (!exception?.values) return null;
  return {
    ...{ event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: { os: contexts?.os, device: { model: contexts?.device?.model } },
    exception: { values: exception.values.map(safeException) },
    breadcrumbs: breadcrumbs?.map(safeBreadcrumb).filter(Boolean),
  };
}

function start(Sentry) {
  Sentry.init({
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    sendDefaultPii: false,
    beforeBreadcrumb: safeBreadcrumb,
    beforeSend: safeEvent,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    // The native side skips the two filters above, so it is told to collect no breadcrumbs of its own.
    // Only iOS reads these. A config plugin tells Android.
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
  });
  return Sentry;
}

let starting;

export function startCrashReports() {
  // Written so that the bundler folds the condition and leaves Sentry out of a build with no DSN.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN)
    starting ??= import('@sentry/react-native').then(start, () => undefined);
  return starting;
}

export async function reportCrash(error) {
  (await startCrashReports())?.captureException(error);
}
