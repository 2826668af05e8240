import { hasPhoto, uploadStep } from './outbox/upload-step.js';
import { refusal } from './request-error.js';

export const READING_KIND = 'reading';

export const isLate = (item) => item.progress.reading?.status === 'rejected';

async function sendValue({ id, payload: { meterId, value, period, generation, photoKey } }, { transport }) {
  const body = { clientId: id, value, period, generation, photoKey };
  try {
    return { reading: await transport.request('POST', `/meters/${meterId}/readings`, body) };
  } catch (error) {
    // A late reading is stored all the same, and its photo should follow it.
    if (error.details?.reading) return { reading: error.details.reading };
    throw error;
  }
}

async function attachPhoto({ payload, progress: { reading, photoKey } }, { transport }) {
  await transport.request('PUT', `/readings/${payload.readingId ?? reading.id}/photo`, { photoKey });
}

/**
 * How the outbox sends a reading. The payload is `{ apartmentId, meterId, value, period, generation }`,
 * with `photoKey` to keep an earlier photo, or `readingId` when only a photo is being added.
 */
export const readingKind = {
  steps: [
    { name: 'value', when: ({ payload }) => !payload.readingId, run: sendValue },
    uploadStep({ trailing: true }),
    { name: 'attach', trailing: true, when: hasPhoto, run: attachPhoto },
    {
      // Leaves a late reading on the phone as refused, until the resident has seen why.
      name: 'late',
      trailing: true,
      when: isLate,
      run: ({ progress }) => Promise.reject(refusal(422, { code: progress.reading.rejectReason })),
    },
  ],
  supersedes: (later, earlier) => later.payload.period === earlier.payload.period,
};
