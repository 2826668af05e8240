const storedBubble = (message) => ({
  ...message,
  key: `${message.senderId}:${message.clientId}`,
  state: message.readAt ? 'read' : 'sent',
});

const unsentBubble = ({ id, payload, photo, createdAt, state, error }, senderId) => ({
  key: `${senderId}:${id}`,
  clientId: id,
  senderId,
  fromStaff: payload.asStaff,
  text: payload.text,
  photoName: photo,
  sentAt: createdAt,
  state,
  error,
});

/** A thread's bubbles, newest first. A message that the server has is drawn once, even while its item waits. */
export function bubblesOf(messages, unsentItems, userId) {
  const stored = messages.map(storedBubble);
  const storedKeys = new Set(stored.map(({ key }) => key));
  const unsent = unsentItems
    .map((item) => unsentBubble(item, userId))
    .filter(({ key }) => !storedKeys.has(key));
  return [...unsent.reverse(), ...stored];
}
