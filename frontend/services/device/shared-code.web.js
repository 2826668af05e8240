import { memoize } from '@ras/rules/support/memoize';

/**
 * Runs the code that several lazy files share: `sign-in`, `home` or `rest`. The build gives each part a template in
 * the page, with links that preload the files that are wanted right after it.
 */
export const loadSharedCode = memoize(
  (part) =>
    new Promise((resolve, reject) => {
      const template = document.getElementById(`shared-code:${part}`);
      if (!template) return resolve();
      const { src } = template.dataset;
      const script = Object.assign(document.createElement('script'), {
        src,
        onload: resolve,
        onerror: () => reject(new Error(`Could not load ${src}`)),
      });
      document.head.append(template.content, script);
    }),
);
