export const auth = {
  email: {
    title: 'Welcome to Nitida',
    instructions: "Enter your work e-mail and we'll send you a 6-digit code.",
    label: 'E-mail',
    send: 'Send code',
    haveCode: 'I already have a code',
    sessionExpired:
      'Please sign in again. Any unsent work is still on this phone.',
  },
  code: {
    title: 'Check your e-mail',
    instructions: 'We sent a code to <email/>. It works for 10 minutes.',
    label: '6-digit code',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    resent: 'New code sent',
  },
  failures: {
    invalidEmail: 'Enter your e-mail, like name@example.com',
    accountNotFound: 'Account not found, contact your coordinator',
    invalidCode:
      'That code is wrong or has expired. Check it, or ask for a new one.',
    tooManyAttempts: 'Too many wrong codes. Ask for a new one.',
    rateLimited: 'Too many requests. Wait a little, then try again.',
    mailNotSent: "We couldn't send the e-mail. Try again in a minute.",
    unreachable: "Can't reach the server. Check your connection and try again.",
    serverError: 'The server has a problem. Try again in a minute.',
    notSaved:
      "Your phone couldn't save the sign-in. Free up space and try again.",
  },
};
