export { CoachBanner } from './components/CoachBanner';
export { InviteLinkListener } from './components/InviteLinkListener';
