import { KG_PER_LB, M_PER_KM, M_PER_MI } from '../../../units.js';

/**
 * The CSV dialects, by the app that writes them.
 *
 * - `headers` lists each field's column names. Case, accents, punctuation and a unit are ignored.
 * - `setTypes` maps the lower-case text of `markerField` to a set type. A number is a working set.
 */
export const DIALECTS = [
  {
    source: 'strong',
    headers: {
      workoutNumber: ['Workout #'],
      start: ['Date', 'Datum'],
      title: ['Workout Name', "Nom de l'entraînement"],
      workoutDuration: ['Duration', 'Workout Duration', 'Dauer', 'Durée'],
      workoutNotes: ['Workout Notes', 'Workout-Notizen', "Notes d'entraînement"],
      exerciseName: ['Exercise Name', 'Name der Übung', "Nom de l'exercice"],
      setNumber: ['Set Order', 'Reihenfolge festlegen', 'Ordre de la série'],
      weight: ['Weight', 'Gewicht', 'Poids', 'kg', 'lb', 'lbs'],
      weightUnit: ['Weight Unit'],
      reps: ['Reps', 'Wiederh.', 'Réps'],
      rpe: ['RPE'],
      distance: ['Distance', 'Entfernung', 'km', 'mi'],
      distanceUnit: ['Distance Unit'],
      seconds: ['Seconds', 'Sekunden', 'Secondes'],
      notes: ['Notes', 'Notizen'],
    },
    markerField: 'setNumber',
    setTypes: new Map([
      ['w', 'warm_up'],
      ['a', 'warm_up'],
      ['é', 'warm_up'],
      ['d', 'drop'],
      ['f', 'failure'],
    ]),
    isNewestFirst: false,
  },
  {
    source: 'hevy',
    headers: {
      start: ['start_time'],
      end: ['end_time'],
      title: ['title'],
      workoutNotes: ['description'],
      exerciseName: ['exercise_title'],
      supersetGroup: ['superset_id'],
      setNumber: ['set_index'],
      setType: ['set_type'],
      weight: ['weight'],
      reps: ['reps'],
      rpe: ['rpe'],
      distance: ['distance'],
      seconds: ['duration'],
      notes: ['exercise_notes'],
    },
    markerField: 'setType',
    setTypes: new Map([
      ['normal', 'working'],
      ['warmup', 'warm_up'],
      ['dropset', 'drop'],
      ['failure', 'failure'],
    ]),
    isNewestFirst: true,
  },
];

export const REQUIRED_FIELDS = ['start', 'exerciseName', 'setNumber', 'weight', 'reps'];

/** Kilograms or metres in one of each unit, by field. */
export const UNIT_FACTORS = {
  weight: new Map(Object.entries({ kg: 1, kgs: 1, lb: KG_PER_LB, lbs: KG_PER_LB })),
  distance: new Map(
    Object.entries({ m: 1, meters: 1, km: M_PER_KM, mi: M_PER_MI, miles: M_PER_MI }),
  ),
};

export const HEADER_UNITS = [
  ...UNIT_FACTORS.weight.keys(),
  ...UNIT_FACTORS.distance.keys(),
  'sec',
  'seconds',
];
