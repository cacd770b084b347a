const DEFAULT_PITCH = {
  title: 'Train with Tercet Pro',
  message: 'Form check, an AI coach and as many programs as you like.',
};

const PITCHES_BY_FEATURE = {
  form_check: {
    title: 'Let the camera count',
    message: 'Form check counts your reps and measures their depth, all on this phone.',
  },
  ai_coach: {
    title: 'Ask a coach who knows your week',
    message: 'The AI coach answers from your sessions, readiness and food.',
  },
  ai_programs: {
    title: 'Save every program you design',
    message: 'Starter holds one AI program. Pro has no limit, and this one will wait for you.',
  },
};

export function getPitch(feature) {
  return PITCHES_BY_FEATURE[feature] ?? DEFAULT_PITCH;
}

/** `starter` and `pro` are true, false or a short text. */
export const COMPARISON_ROWS = [
  { feature: 'form_check', label: 'Form check', starter: false, pro: true },
  { feature: 'ai_coach', label: 'AI coach chat', starter: false, pro: true },
  { feature: 'ai_programs', label: 'Saved AI programs', starter: '1', pro: 'No limit' },
  { feature: 'logging', label: 'Workouts, food and body', starter: true, pro: true },
  { feature: 'readiness', label: 'Daily readiness', starter: true, pro: true },
  { feature: 'coaching', label: 'Work with your coach', starter: true, pro: true },
];

export const PLAN_OPTIONS = [
  { value: 'yearly', label: 'Yearly' },
  { value: 'monthly', label: 'Monthly' },
];

const FAILURE_MESSAGES = {
  purchase: "The purchase didn't go through. Check your payment method and try again.",
  restore: "Couldn't restore your purchases. Try again in a moment.",
  manage: "Couldn't open your subscription. Try again in a moment.",
};

/** Returns the message for the billing `status` of `action`, after which the user has `tier`. */
export function describeBillingResult({ action, status, tier }) {
  if (status === 'failed') return FAILURE_MESSAGES[action];
  if (status === 'cancelled') return 'Cancelled. Nothing was changed.';
  if (status === 'unavailable') return "Purchases aren't available in this version of Tercet.";
  if (tier === 'pro') return 'Tercet Pro is active.';
  if (action === 'purchase') return 'Your purchase is being confirmed. Pro will start shortly.';
  return action === 'restore'
    ? 'No earlier purchase was found.'
    : "You're on Starter. Everything you saved is still here.";
}
