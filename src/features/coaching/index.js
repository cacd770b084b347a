export { InviteLinkListener } from './components/InviteLinkListener';
export const CoachBanner = () => null;
