import { memoize } from '@ras/rules/support/memoize';

/** Runs the code that several lazy files share: `sign-in`, `home` or `rest`. The build names each part in the page. */
export const loadSharedCode = memoize(
  (part) =>
    new Promise((resolve, reject) => {
      const src = document.querySelector(`meta[name="shared-code:${part}"]`)?.content;
      if (!src) return resolve();
      const onerror = () => reject(new Error(`Could not load ${src}`));
      document.head.append(
        Object.assign(document.createElement('script'), { src, onload: resolve, onerror }),
      );
    }),
);
