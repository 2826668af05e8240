import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runExpo } from '../setup/expo.js';

async function introspect(serverUrl, ...flags) {
  const chunks = [];
  const output = () => Buffer.concat(chunks).toString();
  await runExpo(['config', '--type', 'introspect', ...flags], {
    env: { NODE_ENV: 'production', EXPO_PUBLIC_SERVER_URL: serverUrl },
    onOutput: (chunk) => chunks.push(chunk),
  }).catch(() => assert.fail(output()));
  return output();
}

const config = JSON.parse((await introspect('https://dom.example', '--json')).match(/^\{.*\}$/m)[0]);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const application = manifest.application[0];

test('iOS explains the camera and the photo library, and asks for no microphone or Face ID', () => {
  assert.match(infoPlist.NSCameraUsageDescription, /[а-я]/);
  assert.match(infoPlist.NSPhotoLibraryUsageDescription, /[а-я]/);
  assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
  assert.equal(infoPlist.NSFaceIDUsageDescription, undefined);
});

test('iOS may run the background task, and waits for no remote push', () => {
  assert.ok(infoPlist.UIBackgroundModes.includes('processing'));
  assert.ok(!infoPlist.UIBackgroundModes.includes('remote-notification'));
  assert.equal(entitlements['aps-environment'], undefined);
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    'com.expo.modules.backgroundtask.processing',
  ]);
});

test('Android drops the microphone and overlay permissions and keeps the camera', () => {
  const removed = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  assert.ok(removed.includes('android.permission.RECORD_AUDIO'));
  assert.ok(removed.includes('android.permission.SYSTEM_ALERT_WINDOW'));
  assert.ok(!removed.includes('android.permission.CAMERA'));
});

test('Android keeps the data out of cloud backups and refuses cleartext HTTP', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.notEqual(application.$['android:usesCleartextTraffic'], 'true');
});

test('notifications have their icon, and both languages are declared', () => {
  const names = application['meta-data'].map(({ $ }) => $['android:name']);
  assert.ok(names.includes('expo.modules.notifications.default_notification_icon'));
  assert.deepEqual(infoPlist.CFBundleLocalizations, ['ru', 'en']);
});

test('the Sentry plugin is applied, and nothing names a hosted build or push service', () => {
  assert.ok(Object.keys(config._internal.pluginHistory).some((name) => name.startsWith('@sentry/')));
  assert.equal(config.extra?.eas, undefined);
  assert.equal(config.android.googleServicesFile, undefined);
});

test('Sentry collects no breadcrumbs of its own on Android', () => {
  const flags = application['meta-data'].filter(({ $ }) =>
    $['android:name'].startsWith('io.sentry.breadcrumbs.'),
  );
  assert.deepEqual(
    flags.map(({ $ }) => $['android:value']),
    Array(6).fill('false'),
  );
});

test('Android hands its Back button to the app', () => {
  assert.equal(application.$['android:enableOnBackInvokedCallback'], 'false');
});

test('a release configuration with an http:// server is refused', () =>
  assert.rejects(introspect('http://dom.example'), /EXPO_PUBLIC_SERVER_URL.*https/s));
