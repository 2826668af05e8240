// crypto.randomUUID is missing on a page served over plain HTTP, as the demo is on a home network.
export function newId() {
  const random = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, index) =>
    (random[index] % 16).toString(16),
  );
}
