export { CoachBanner } from './components/CoachBanner';
export { InviteLinkListener } from './components/InviteLinkListener';
export { usePendingCheckInIds } from './hooks/useCheckInPhotos';
