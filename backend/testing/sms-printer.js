/** An SMS module for tests of a server process: it counts as a gateway, and prints each text as `log` does. */
export default () => ({
  async send({ phone, text }) {
    process.stdout.write(`SMS to ${phone}: ${text}\n`);
  },
});
