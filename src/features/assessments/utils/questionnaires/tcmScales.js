export const TCM_SCALES = {
  balanced: {
    label: 'Balanced',
    questionTexts: [
      'I have energy left at the end of an ordinary day.',
      'I wake up feeling restored.',
      'I take a change of season or routine in my stride.',
      'I bounce back quickly after a setback.',
    ],
  },
  qiDeficiency: {
    label: 'Low qi',
    traits: 'tiring easily',
    suggestion: 'See whether shorter workouts with more rest leave you fresher.',
    questionTexts: [
      'Ordinary errands use up my strength.',
      'I look for a seat when others are happy to stand.',
      'A long conversation drains me.',
      'A minor bug keeps me down for longer than other people.',
    ],
  },
  yangDeficiency: {
    label: 'Low yang',
    traits: 'feeling the cold',
    suggestion: 'Give yourself a longer warm-up on cold days.',
    questionTexts: [
      'I am the first in a room to want the heating on.',
      'I need socks or an extra blanket to fall asleep.',
      'I choose a hot drink even in summer.',
      'It takes me a long time to warm up in a workout.',
    ],
  },
  yinDeficiency: {
    label: 'Low yin',
    traits: 'feeling warm and dry',
    suggestion: 'Try a cooler bedroom and a quieter last hour of the day.',
    questionTexts: [
      'I kick off the covers at night to cool down.',
      'I wake up needing a sip of water.',
      'I rely on lip balm or moisturiser to feel comfortable.',
      'I feel tired but wired in the evening.',
    ],
  },
  phlegmDampness: {
    label: 'Phlegm-damp',
    traits: 'feeling heavy and slow',
    suggestion: 'Notice how a brisk walk early in the day makes you feel.',
    questionTexts: [
      'Getting going in the morning feels like wading through mud.',
      'A normal meal makes me want to lie down.',
      'My head feels foggy on humid days.',
      'My rings or shoes feel tighter as the day goes on.',
    ],
  },
  dampHeat: {
    label: 'Damp-heat',
    traits: 'struggling in muggy heat',
    suggestion: 'Try training in the cooler part of the day.',
    questionTexts: [
      'Muggy weather makes me short-tempered.',
      'I feel sticky again soon after a shower.',
      'My skin flares up after fried or spicy food.',
      'I keep sweating long after a workout ends.',
    ],
  },
  bloodStasis: {
    label: 'Blood stasis',
    traits: 'lingering aches and marks',
    suggestion: 'Break up long spells of sitting with a few minutes of movement.',
    questionTexts: [
      'A small knock leaves a mark for weeks.',
      'An ache returns to exactly the same spot.',
      'My limbs go numb when I sit still.',
      'Old injuries nag at me at night.',
    ],
  },
  qiStagnation: {
    label: 'Stagnant qi',
    traits: 'holding on to tension',
    suggestion: 'Make time for company, or for movement that you simply enjoy.',
    questionTexts: [
      'I replay conversations long after they end.',
      'I keep frustration to myself.',
      'Tension settles in my jaw or shoulders.',
      'A bad mood takes my appetite with it.',
    ],
  },
  sensitive: {
    label: 'Sensitive',
    traits: 'reacting to your surroundings',
    suggestion: 'Keep a note of what you react to, and show it to a doctor.',
    questionTexts: [
      'I plan my day around pollen, dust or pets.',
      'A new soap or fabric irritates my skin.',
      'I check menus for foods that I react to.',
      'Smoke or perfume makes me leave a room.',
    ],
  },
};
