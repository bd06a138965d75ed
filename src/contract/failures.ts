export interface FailureKind {
  status: number;
  message: string;
  field?: string;
}

/** Every way in which the server says no. */
export const FAILURES = {
  malformed: { status: 400, message: 'The request could not be read.' },

  signedOut: { status: 401, message: 'Sign in to continue.' },
  wrongCredentials: { status: 401, field: 'password', message: 'The e-mail address or password is wrong.' },
  platformRefused: { status: 401, message: 'That sign-in could not be confirmed. Start it again.' },

  notModerator: { status: 403, message: 'Only a moderator can do that.' },
  suspended: { status: 403, message: 'A moderator has suspended this account.' },

  notFound: { status: 404, message: 'That is no longer there.' },

  emailTaken: { status: 409, field: 'email', message: 'This e-mail address already has an account.' },
  nicknameTaken: { status: 409, field: 'nickname', message: 'That nickname is taken.' },
  alreadyPosted: { status: 409, message: 'You have posted today already. Edit that post instead.' },

  tooLarge: { status: 413, message: 'The request is too large.' },

  /** Comes with the field at fault and a message of its own. */
  invalid: { status: 422, message: 'That value is not accepted.' },
  wrongCode: { status: 422, field: 'code', message: 'That code is wrong or has expired.' },
  nicknameNeeded: { status: 422, field: 'nickname', message: 'Choose a nickname to finish joining.' },
  providerOff: { status: 422, message: 'This server does not offer that sign-in.' },
  wrongDate: { status: 422, field: 'date', message: 'That is not today. Check the date on your phone.' },
  ownPost: { status: 422, message: 'You cannot report your own post.' },
  ownAccount: { status: 422, message: 'You cannot block yourself.' },
  authorIsModerator: { status: 422, message: 'A moderator cannot be suspended.' },

  tooManyRequests: { status: 429, message: 'Too many attempts. Wait a little and try again.' },

  serverFault: { status: 500, message: 'Something went wrong on the server. Try again.' },
  unavailable: { status: 503, message: 'The server is unavailable. Try again shortly.' },
} as const satisfies Record<string, FailureKind>;

export type FailureCode = keyof typeof FAILURES;

/** The body of every reply with a status of 400 or more. */
export interface FailureBody {
  code: FailureCode;
  message: string;
  field?: string;
}
