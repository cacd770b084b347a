export { CoachBanner } from './components/CoachBanner';
export { CoachInboxLink } from './components/CoachInboxLink';
export { InviteLinkListener } from './components/InviteLinkListener';
export { usePendingCheckInIds } from './hooks/useCheckInPhotos';
