// Rules that the server repeats because it shares no code with the app. Tests compare the two.
export { calculateMinKcal } from '../server/src/modules/ai-coach/context/calculateMinKcal';
export { estimateDurationMinutes as estimateServerDurationMinutes } from '../server/src/modules/program-design/rules/estimateDuration';
