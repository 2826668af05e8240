const notInHermes = (ban) => ({ ...ban, message: 'Hermes, the engine on phones, lacks this.' });

const HERMES_PROPERTIES = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'toSorted' },
].map(notInHermes);

const NAMED_ZONE = {
  selector:
    ":matches(NewExpression, CallExpression)[callee.property.name=/^(DateTimeFormat|toLocale\\w*String)$/] Property[key.name='timeZone'][value.value!='UTC']",
  message: 'Named time zones can give NaN in Hermes. Use the offset that the server sends.',
};

const MISCOMPILED = {
  selector: ':function > ObjectPattern.params:has(> RestElement) > Property[computed=true]',
  message: 'In a parameter, Babel leaves a computed key in the rest. Destructure in the body.',
};

const STALE_CLOCK =
  'The React Compiler keeps this result past midnight. Take the time from useNow() or useToday().';
const CLOCK_READS = [
  'CallExpression[callee.name=/^(today|serverNow)$/]',
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  'CallExpression[callee.name=/^format(Moment|Relative)$/][arguments.length<2]',
  "CallExpression[callee.name='formatRange'][arguments.length<3]",
  "CallExpression[callee.name='formatDay']:not(:has(Property[key.name='now']))",
].map((selector) => ({ selector, message: STALE_CLOCK }));

const COLOUR = '/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|\\b(rgb|hsl)a?\\(/i';
const COLOUR_LITERALS = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  ':matches(Property[key.name=/[cC]olor$/], JSXAttribute[name.name=/([cC]olor|fill|stroke)$/]) > Literal.value[value=/^(white|black|red|green|blue|gr[ae]y|yellow|orange)$/]',
].map((selector) => ({ selector, message: 'Take colours from styles/theme.js.' }));

const WHOLE_LIBRARIES = [
  {
    name: 'react-i18next',
    importNames: ['Trans', 'IcuTrans'],
    message: 'metro.config.js leaves it out of the bundles.',
  },
  { name: 'date-fns', message: 'Import by path, as in date-fns/format: the root adds 1.1 MB.' },
  { name: 'date-fns/locale', message: 'Import one locale, as in date-fns/locale/ru.' },
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/Ionicons: the root ships every font.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Alert does nothing on the web. Use confirm().' },
];

// Modules that only draw (images, gradients, fonts, the status bar, routes) may be used anywhere.
const NATIVE_MODULES = {
  regex:
    '^(expo-(?!(image|linear-gradient|font|status-bar|router)($|/))|@react-native-async-storage/|@react-native-community/|react-native-webview|@sentry/)',
  message: 'Only services/device/ touches native modules.',
};

const AXIOS = { name: 'axios', message: 'Call the server through services/http.js.' };

/** What the app's code may not use, less what the options allow. */
export const appBans = ({ nativeModules = false, colours = false, clock = true, axios = false } = {}) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: [...WHOLE_LIBRARIES, ...(axios ? [] : [AXIOS])],
      patterns: nativeModules ? [] : [NATIVE_MODULES],
    },
  ],
  'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
  'no-restricted-syntax': [
    'error',
    NAMED_ZONE,
    MISCOMPILED,
    ...(colours ? [] : COLOUR_LITERALS),
    ...(clock ? [] : CLOCK_READS),
  ],
});

const IMPURE = 'Rules are pure: no I/O, Intl, clock or chance. Take the value as an argument.';

export const rulesBans = {
  'import/no-nodejs-modules': 'error',
  'no-restricted-globals': ['error', { name: 'Intl', message: IMPURE }],
  'no-restricted-imports': ['error', { paths: WHOLE_LIBRARIES }],
  'no-restricted-properties': [
    'error',
    ...HERMES_PROPERTIES,
    { object: 'Date', property: 'now', message: IMPURE },
    { object: 'Math', property: 'random', message: IMPURE },
  ],
  'no-restricted-syntax': [
    'error',
    MISCOMPILED,
    { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: IMPURE },
    { selector: 'MemberExpression[property.name=/^(toLocale|localeCompare)/]', message: IMPURE },
  ],
};
