import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { WEB_BUILD } from '../setup/paths.js';
import { HAS_BYTECODE, phoneBundles } from '../setup/phone-bundles.js';
import { BYTECODE_MB, FIRST_LOAD_KB } from './budgets.js';

const read = (name) => readFileSync(join(WEB_BUILD, name), 'utf8');
const files = readdirSync(WEB_BUILD, { recursive: true });
const scripts = files.filter((name) => name.endsWith('.js'));
const pageScripts = read('index.html').match(/(?<=<script src="\/app\/)[^"]+/g);
const isEnglish = (name) => /^en-[0-9a-f]+\.js$/.test(basename(name));
const firstLoad = [...pageScripts, scripts.find(isEnglish)];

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
  const kilobytes =
    firstLoad.reduce((sum, name) => sum + statSync(join(WEB_BUILD, `${name}.gz`)).size, 0) / 1e3;
  assert.ok(kilobytes <= FIRST_LOAD_KB, `It loads ${kilobytes} KB`);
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
  const fonts = files.filter((name) => /\.(ttf|otf|woff2?)$/.test(name));
  const names = fonts.map((name) => basename(name).split('.')[0]).sort();
  assert.deepEqual(names, ['GolosText-Regular', 'GolosText-SemiBold', 'Ionicons']);
});

for (const { platform, bytes, fonts } of phoneBundles()) {
  test(`the ${platform} bytecode is at most ${BYTECODE_MB} MB`, { skip: !HAS_BYTECODE }, () => {
    assert.ok(bytes <= BYTECODE_MB * 1e6, `It is ${bytes} bytes`);
  });

  // The typeface is built in by its config plugin.
  test(`the ${platform} bundle's only font is Ionicons`, () => {
    const isIonicons = fonts.map((file) => readFileSync(file, 'utf16le').includes('Ionicons'));
    assert.deepEqual(isIonicons, [true]);
  });
}
