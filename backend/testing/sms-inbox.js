/** An SMS module for tests. `inbox.failure` makes sends fail. */
export const inbox = { texts: [], failure: null };

export const codeFor = (phone) => /\d{6}/.exec(inbox.texts.findLast((sent) => sent.phone === phone).text)[0];

export default () => ({
  async send(message) {
    if (inbox.failure) throw inbox.failure;
    inbox.texts.push(message);
  },
});
