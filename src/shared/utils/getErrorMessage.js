const MESSAGES_BY_CODE = {
  network_error: "Can't reach Tercet. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  invalid_credentials: "That e-mail and password don't match.",
  invalid_code: "That code isn't right, or it has expired.",
  invalid_email: "That doesn't look like an e-mail address.",
  email_taken: 'That e-mail already has an account. Sign in instead.',
  mail_unavailable: "We couldn't send the e-mail. Try again in a moment.",
  ai_busy: 'The AI is busy right now. Try again in a moment.',
  ai_failed: "The AI couldn't give a usable answer. Try again.",
  ai_timeout: 'The AI took too long. Try again.',
  ai_quota_exceeded: "You've used today's AI requests. Try again tomorrow.",
  ai_unavailable: "AI isn't switched on for this Tercet server.",
  pro_required: 'This needs Tercet Pro.',
  not_found: "That isn't available any more.",
};

/** Returns the text that users see for `error`. `overrides` maps further codes to messages. */
export function getErrorMessage(error, overrides = {}) {
  return (
    overrides[error?.code] ??
    MESSAGES_BY_CODE[error?.code] ??
    'Something went wrong. Try again in a moment.'
  );
}
