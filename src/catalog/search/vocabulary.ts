import { EQUIPMENT_TYPES, type Muscle } from '@/domain/exercise';

/** Maps singular shorthand and spelling variants to the terms that catalog names use. */
export const SYNONYMS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    '1': 'single',
    abdominal: 'ab',
    banded: 'band',
    bb: 'barbell',
    bor: 'bent over row',
    bp: 'bench press',
    bss: 'bulgarian split squat',
    btn: 'behind neck',
    bw: 'bodyweight',
    calve: 'calf',
    cg: 'close grip',
    cgbp: 'close grip bench press',
    db: 'dumbbell',
    deltoid: 'delt',
    dl: 'deadlift',
    ffe: 'front foot elevated',
    flie: 'fly',
    flye: 'fly',
    gm: 'good morning',
    hspu: 'handstand push up',
    kb: 'kettlebell',
    laying: 'lying',
    mb: 'medicine ball',
    oh: 'overhead',
    ohp: 'overhead press',
    ohs: 'overhead squat',
    one: 'single',
    pectoral: 'pec',
    quadricep: 'quad',
    rdl: 'romanian deadlift',
    rfess: 'bulgarian split squat',
    sa: 'single arm',
    sdhp: 'sumo deadlift high pull',
    sitting: 'seated',
    sl: 'single leg',
    sldl: 'stiff leg deadlift',
    ssb: 'safety bar',
    t2b: 'toe bar',
    trx: 'suspension',
    ttb: 'toe bar',
    unilateral: 'single',
  }),
);

export const STOP_WORDS: ReadonlySet<string> = new Set([
  'a',
  'and',
  'for',
  'of',
  'on',
  'the',
  'to',
  'with',
]);

export const EQUIPMENT_TERMS: ReadonlySet<string> = new Set([
  ...EQUIPMENT_TYPES,
  'band',
  'kettlebell',
  'smith',
]);

/** Names often leave these out: a Zottman curl is done standing without saying so. */
export const POSTURE_TERMS: ReadonlySet<string> = new Set(['flat', 'lying', 'seated', 'standing']);

/** The words, besides the muscle's own id, by which lifters refer to each muscle. */
export const MUSCLE_KEYWORDS: Record<Muscle, string> = {
  chest: 'pecs',
  'front-shoulders': 'delts',
  'side-shoulders': 'delts',
  'rear-shoulders': 'delts',
  lats: 'back',
  'upper-back': 'rhomboids',
  traps: 'trapezius',
  'lower-back': 'erectors',
  biceps: 'arms',
  triceps: 'arms',
  forearms: 'grip',
  abs: 'core',
  obliques: 'core abs',
  quads: 'legs',
  hamstrings: 'legs',
  glutes: 'hips',
  adductors: 'inner thighs',
  abductors: 'outer thighs',
  'hip-flexors': 'psoas',
  calves: 'legs',
  shins: 'tibialis',
  neck: '',
};
