import type { Session } from './auth/accessTokens.js';
import type { ErrorCode } from './errors.js';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by `requireSession`. */
    session: Session;
    /** Set by `requireBotSender`. */
    botSenderId: string;
    /** Set by `handleError`, for the request log. */
    errorCode?: ErrorCode;
  }
}
