export default {
  tagline: 'Your homeowners’ association',
  help: 'Need help signing in?',
  privacy: 'Privacy notice',
  phone: {
    haveCode: 'I already have a code',
    title: 'Sign in',
    text: 'We will send you a code by text message.',
    label: 'Phone number',
    submit: 'Get the code',
  },
  code: {
    textUnsent: 'It has 6 digits and is for {{phone}}.',
    doubtful:
      'The text may not have been sent. Wait a minute, and enter the code if it comes. If not, contact the association.',
    title: 'Enter the code',
    text: 'We sent 6 digits to {{phone}}.',
    label: 'Code from the text message',
    submit: 'Sign in',
    resendIn: 'You can ask for a new code in {{wait}}',
    resend: 'Send a new code',
    resent: 'A new code is on its way.',
    otherNumber: 'Change the number',
  },
  locked: 'Too many wrong codes',
  lockedFor: 'Try again in {{wait}}.',
  leave: { title: 'Sign out?', text: 'To come back you will need a new code by text message.' },
  errors: {
    not_mobile: 'No text is sent to this number. Enter a Russian mobile number, or contact the association.',
    wrong_code: 'Wrong code. Attempts left: {{attemptsLeft}}.',
    code_maybe_used:
      'The lost connection may have used this code up. If you typed it right, ask for a new one.',
    code_expired: 'This code no longer works. Ask for a new one.',
    too_many_codes: 'Too many codes have been requested. Try again later, or contact the association.',
    sms_failed: 'The text message could not be sent. Try again, or contact the association.',
  },
};
