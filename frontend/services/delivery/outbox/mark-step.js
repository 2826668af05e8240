import { isTemporary } from '../request-error.js';

/** Posts a read mark to `requestOf(payload)`. A refusal means that what it marks is gone, so it is dropped. */
export const markStep = (requestOf) => ({
  name: 'mark',
  async run({ payload }, { transport }) {
    const { url, body } = requestOf(payload);
    await transport.request('POST', url, body).catch((error) => {
      if (isTemporary(error)) throw error;
    });
  },
});
