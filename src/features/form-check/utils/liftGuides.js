const STANDING_GUIDE = {
  rangeName: 'range',
  phoneHeightM: 0.9,
  placement: 'Side-on, at hip height',
  framing: 'Keep your head and feet in the picture',
};

/**
 * What the screens say and draw for each lift. `standard` completes "100% is …". `equipment` is drawn
 * in the set-up picture, and the live view marks the height of `targetJoint`.
 */
export const LIFT_GUIDES = {
  squat: {
    ...STANDING_GUIDE,
    rangeName: 'depth',
    placement: 'At hip height, between front and side',
    framing: 'Keep your face and feet in the picture',
    standard: 'thighs parallel to the floor',
    startHint: 'Stand tall',
    targetJoint: 'knee',
  },
  deadlift: {
    ...STANDING_GUIDE,
    standard: 'from below the knees to standing tall',
    startHint: 'Stand at the bar',
    equipment: ['weight'],
  },
  'romanian-deadlift': {
    ...STANDING_GUIDE,
    rangeName: 'depth',
    standard: 'hands down to knee height',
    startHint: 'Stand tall, arms long',
    targetJoint: 'knee',
    equipment: ['weight'],
  },
  'bench-press': {
    rangeName: 'range',
    phoneHeightM: 0.9,
    placement: 'Side-on, a little above the bench',
    framing: 'Keep your arms and hips in the picture',
    standard: 'from straight arms to elbows level with your shoulders',
    startHint: 'Lie back, arms up',
    equipment: ['bench', 'weight'],
  },
  'overhead-press': {
    ...STANDING_GUIDE,
    phoneHeightM: 1.3,
    placement: 'In front or side-on, at chest height',
    framing: 'Leave room for your hands overhead',
    standard: 'from chin height to straight arms',
    startHint: 'Hands at your shoulders',
    equipment: ['weight'],
  },
  'push-up': {
    rangeName: 'depth',
    phoneHeightM: 0.25,
    placement: 'Side-on, on the floor',
    framing: 'Keep your hands and hips in the picture',
    standard: 'shoulders level with your elbows',
    startHint: 'Hold a high plank',
    targetJoint: 'elbow',
  },
  lunge: {
    ...STANDING_GUIDE,
    rangeName: 'depth',
    standard: 'the front thigh parallel to the floor',
    startHint: 'Stand tall',
  },
  'pull-up': {
    rangeName: 'range',
    phoneHeightM: 1.3,
    placement: 'In front or behind, at chest height',
    framing: 'Keep the bar and your hips in the picture',
    standard: 'from straight arms to elbows below your shoulders',
    startHint: 'Hang from the bar',
    equipment: ['pullUpBar'],
  },
  curl: {
    ...STANDING_GUIDE,
    framing: 'Keep your head and hips in the picture',
    standard: 'from a straight arm to the forearm well above level',
    startHint: 'Stand tall, arms long',
    equipment: ['weight'],
  },
  row: {
    ...STANDING_GUIDE,
    standard: 'from straight arms to upper arms nearly level',
    startHint: 'Bend over, arms long',
    equipment: ['weight'],
  },
};
