// A message is [sender, hours ago, body]. The sender 'feedback' is the coach, on the last session.
// A check-in is [days ago, weight in kg, adherence, notes], newest first.

export const DEMO_CLIENTS = [
  {
    name: 'Maya Chen',
    unreadCount: 2,
    messages: [
      ['coach', 76, 'Week 3 adds a little weight. Keep two reps in reserve.'],
      ['client', 75, 'Will do!'],
      ['feedback', 26, 'Every rep on the incline press. Go up to the next dumbbells next week.'],
      ['client', 2, 'My left knee felt tight on the stairs this morning.'],
      ['client', 2, 'Should I still squat today, or swap it?'],
    ],
    checkIns: [
      [4, 63.4, 5, 'Good week. Hit every session.'],
      [11, 63.9, 4, ''],
    ],
  },
  {
    name: 'Tom Okafor',
    hasUnreadCheckIn: true,
    messages: [['coach', 50, 'Add a photo to your next check-in if you like.']],
    checkIns: [
      [0, 88.2, 4, 'Belt is one notch tighter. Ate out twice, otherwise on plan.'],
      [7, 88.9, 5, 'Felt strong all week.'],
      [14, 89.5, 3, 'Travelled for work, so the hotel gym had to do.'],
    ],
  },
  {
    name: 'Priya Nair',
    lowReadinessDayCount: 4,
    messages: [
      ['client', 70, 'Night shifts until Sunday. Sleep is all over the place.'],
      ['coach', 69, 'Thanks for telling me. Take the lighter session whenever it is offered.'],
    ],
    checkIns: [[5, 58.1, 3, 'Tired.']],
  },
  { name: 'Lucas Meyer', inactiveDayCount: 4, checkIns: [[12, 79.6, 2, 'Busy at work.']] },
  {
    name: 'Sofia Rossi',
    messages: [['feedback', 20, 'Strong session. The rows moved well.']],
    checkIns: [[2, 70.3, 5, 'Loving this block.']],
  },
  { name: 'Noah Williams', isNew: true },
];

/** The thread of the Pro demo account, which shows a client's side of coaching. */
export const PRO_ACCOUNT_THREAD = {
  unreadCount: 1,
  messages: [
    ['coach', 96, 'Welcome, Alex! Send me a check-in once a week, and ask anything in between.'],
    ['client', 95, 'Thanks! The goal is a 120 kg squat by summer.'],
    ['feedback', 5, 'Good control on every set. Rest a full two minutes before the rows.'],
  ],
  checkIns: [[3, 80.4, 4, 'Slept badly on Tuesday, otherwise a solid week.']],
};
