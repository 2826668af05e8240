import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { WEB_BUILD } from '../setup/paths.js';
import { HAS_BYTECODE, phoneBundles } from '../setup/phone-bundles.js';
import { BYTECODE_MB, FIRST_LOAD_KB, FIRST_VISIT_KB } from './budgets.js';

const read = (name) => readFileSync(join(WEB_BUILD, name), 'utf8');
const files = readdirSync(WEB_BUILD, { recursive: true });
const scripts = files.filter((name) => name.endsWith('.js'));
const pageScripts = read('index.html').match(/(?<=<script src="\/app\/)[^"]+/g);
const named = (...names) =>
  names.map((name) => {
    const file = files.find((each) => new RegExp(`^${name}[-.][0-9a-f]{32}\\.\\w+$`).test(basename(each)));
    return file ?? assert.fail(`The build has no file named ${name}`);
  });
const forSignIn = read('index.html')
  .match(/id="shared-code:sign-in".+?<\/template>/)[0]
  .match(/(?<=href="\/app\/)[^"]+/g);
const firstLoad = [
  ...pageScripts,
  ...named('shared-home', 'session-sync', 'home-screen', 'http-library', 'ru', 'en'),
];
const firstVisit = ['index.html', ...pageScripts, ...forSignIn, ...named('http-library', 'logo')];
const kilobytes = (names, ending) =>
  names.reduce(
    (sum, name) => sum + statSync(join(WEB_BUILD, files.includes(name + ending) ? name + ending : name)).size,
    0,
  ) / 1e3;

// A word of each library's code that minifying keeps.
const NOT_FOR_HOME = {
  formik: 'SUBMIT_ATTEMPT',
  yup: '__isYupSchema__',
  FlashList: 'getFirstVisibleIndex',
  FlatList: 'updateCellsBatchingPeriod',
  'gifted-charts': 'yAxisExtraHeight',
  'expo-image': 'cross-dissolve',
  'expo-image-picker': 'launchImageLibraryAsync',
  'react-native-svg': 'touchableHandleResponderGrant',
  linkifyjs: 'defaultProtocol',
};

test(`the web app loads at most ${FIRST_LOAD_KB} KB of gzipped JavaScript before Home, in English too`, () => {
  assert.ok(kilobytes(firstLoad, '.gz') <= FIRST_LOAD_KB, `It loads ${kilobytes(firstLoad, '.gz')} KB`);
});

test(`the files of a first visit come to at most ${FIRST_VISIT_KB} KB`, () => {
  assert.ok(
    kilobytes(firstVisit, '.br') <= FIRST_VISIT_KB,
    `They come to ${kilobytes(firstVisit, '.br')} KB`,
  );
});

for (const [library, word] of Object.entries(NOT_FOR_HOME)) {
  test(`${library} is not loaded before Home`, () => {
    const holders = scripts.filter((name) => read(name).includes(word));
    assert.notDeepEqual(holders, [], `No script has "${word}": choose another word of ${library}`);
    assert.deepEqual(
      holders.filter((name) => firstLoad.includes(name)),
      [],
    );
  });
}

test('the web app ships one icon set and two weights of its typeface', () => {
  const allFonts = files.filter((name) => /\.(ttf|otf|woff2?)$/.test(name));
  const names = allFonts.map((name) => basename(name).replace(/-\w{32}\.woff2$/, '')).sort();
  assert.deepEqual([...new Set(names)], ['GolosText-Regular', 'GolosText-SemiBold', 'Ionicons']);
});

for (const { platform, bytes, fonts: phoneFonts } of phoneBundles()) {
  test(`the ${platform} bytecode is at most ${BYTECODE_MB} MB`, { skip: !HAS_BYTECODE }, () => {
    assert.ok(bytes <= BYTECODE_MB * 1e6, `It is ${bytes} bytes`);
  });

  // The typeface is built in by its config plugin.
  test(`the ${platform} bundle's only font is Ionicons`, () => {
    const isIonicons = phoneFonts.map((file) => readFileSync(file, 'utf16le').includes('Ionicons'));
    assert.deepEqual(isIonicons, [true]);
  });
}
