import { memoize } from '@ras/rules/support/memoize';

const addToPage = (tag, properties) =>
  document.head.append(Object.assign(document.createElement(tag), properties));

function preload(href) {
  const kind = href.endsWith('.woff2') ? { as: 'font', crossOrigin: '' } : { as: 'script' };
  addToPage('link', { rel: 'preload', href, ...kind });
}

/**
 * Runs the code that several lazy files share: `sign-in`, `home` or `rest`. The build names each part in the page,
 * with the files that are wanted right after it.
 */
export const loadSharedCode = memoize(
  (part) =>
    new Promise((resolve, reject) => {
      const files = document.querySelector(`meta[name="shared-code:${part}"]`)?.content;
      if (!files) return resolve();
      const [src, ...wantedNext] = files.split(' ');
      addToPage('script', {
        src,
        onload: resolve,
        onerror: () => reject(new Error(`Could not load ${src}`)),
      });
      wantedNext.forEach(preload);
    }),
);
