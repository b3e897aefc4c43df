export const signIn = {
  title: 'Sign in',
  tagline: 'Checkout and credit ledger for wholesale stalls',
  features: {
    speed: 'A sale in five taps',
    offline: 'Keeps selling without a network',
    receipts: 'Every debt on a printed receipt',
  },
  contact: 'Phone number or e-mail',
  contactHint: 'First time here? Signing in creates your account.',
  invalidContact: 'Enter a valid phone number or e-mail',
  sendCode: 'Send code',
  codeTitle: 'Enter your code',
  code: 'Six-digit code',
  codeHint: 'Sent to {{contact}}. It works for 5 minutes.',
  incompleteCode: 'Enter all six digits',
  resend: 'Resend code',
  resendIn: 'Resend in {{time}}',
  cooldown: 'Too many tries. Try again in {{time}}.',
  sessionExpired:
    'Your sign-in has expired. Unsynced records are safe and will sync after you sign in.',
};
