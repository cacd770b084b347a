export { EquipmentSelect } from './components/EquipmentSelect';
export { ProfileField } from './components/ProfileField';
export { useProfile, useProfileQuery, useSaveProfile, useUnits } from './hooks/useProfile';
export {
  ACTIVITY_OPTIONS,
  EQUIPMENT_LABELS,
  EQUIPMENT_OPTIONS,
  EXPERIENCE_OPTIONS,
  GOAL_OPTIONS,
  SEX_OPTIONS,
  UNIT_OPTIONS,
} from './utils/options';
export { createProfileSchema, toProfileFormValues } from './utils/profileSchema';
