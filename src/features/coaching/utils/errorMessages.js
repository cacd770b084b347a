export const SEND_INVITE_MESSAGES = {
  own_invite: "That's your own address. Enter your client's.",
  already_linked: "You're already coaching this person.",
  rate_limited: "That's a lot of invites for one day. Try again tomorrow.",
  coach_required: 'Turn on Coach others in Settings first.',
};

export const ACCEPT_INVITE_MESSAGES = {
  invalid_invite: "That code isn't right, or it has been used or has expired.",
  own_invite: "That's an invite you sent. Your client enters it on their phone.",
  already_linked: 'This person is already your coach.',
};
