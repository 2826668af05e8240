import { hasPhoto, uploadStep } from './outbox/upload-step.js';
import { refusal } from './request-error.js';

export const READING_KIND = 'reading';

export const holdsValue = (item) => item.step === 'value';

/** The refusals that a resident may answer with "my number is right". */
export const canBeDisputed = (code) => code === 'below_last' || code === 'above_limit';

/** Whether the server stored the value without counting it, which the resident has to be told. */
export const isSetAside = ({ progress: { reading } }) =>
  reading?.status === 'rejected' && !canBeDisputed(reading.rejectReason);

async function sendValue({ id, createdAt, payload }, { transport }) {
  const { meterId, value, period, generation, photoKey, disputed } = payload;
  const enteredAt = new Date(createdAt).toISOString();
  const body = { clientId: id, value, period, generation, photoKey, disputed, enteredAt };
  try {
    return { reading: await transport.request('POST', `/meters/${meterId}/readings`, body) };
  } catch (error) {
    // A late, disputed or superseded reading is stored all the same, and its photo should follow it.
    if (error.details?.reading) return { reading: error.details.reading };
    throw error;
  }
}

async function attachPhoto({ payload, progress: { reading, photoKey } }, { transport }) {
  await transport.request('PUT', `/readings/${payload.readingId ?? reading.id}/photo`, { photoKey });
}

/**
 * How the outbox sends a reading. The payload is `{ apartmentId, meterId, value, period, generation }`, with
 * `disputed`, `photoKey` to keep an earlier photo, or `readingId` when only a photo is being added.
 */
export const readingKind = {
  steps: [
    { name: 'value', when: ({ payload }) => !payload.readingId, run: sendValue },
    uploadStep({ trailing: true }),
    { name: 'attach', trailing: true, when: hasPhoto, run: attachPhoto },
    {
      // Leaves the reading on the phone as refused, until the resident has seen why. Stored items name this step.
      name: 'late',
      trailing: true,
      when: isSetAside,
      run: ({ progress }) => Promise.reject(refusal(422, { code: progress.reading.rejectReason })),
    },
  ],
  supersedes: (later, earlier) => later.payload.period === earlier.payload.period,
};
