// Limits of a stored record, as in openapi/training.yaml and openapi/exercises.yaml.
export const MAX_REPS = 100;
export const MAX_WEIGHT_KG = 500;
export const MAX_DISTANCE_M = 1_000_000;
export const MAX_SET_DURATION_SEC = 86_400;
export const MAX_SUPERSET_GROUP = 1000;
export const MIN_RPE = 6;
export const MAX_RPE = 10;
export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 2000;

// Keeps a session's exerciseIndex, setCount and volumeKg within their limits.
export const MAX_WORKOUT_SET_COUNT = 1000;

// Limits of one file, which bound the memory and the response of a request.
export const MAX_FILE_REPS = 10_000;
export const MAX_FILE_SET_COUNT = 500_000;
export const MAX_FILE_EXERCISE_COUNT = 2000;
export const MAX_UNREADABLE_ROW_COUNT = 5000;
