// The authored format of data/motions/ and data/pose-presets.json; docs/motion-format.md explains it.
import { z } from 'zod';

import { MUSCLE_MASK_NAMES } from '@/lib/coach/character';
import { BODY_SIDES, DUMBBELL_MODES, SIDE_MODES } from '@/lib/coach/compiled-motion';
import { HAND_SHAPES, TARGET_FRAMES } from '@/lib/coach/pose/channels';

export const TORSO_REGIONS = ['body', 'torso', 'hips', 'upperTorso', 'head'] as const;

/** Per region of a limb: the name for both sides, the left and the right. */
export const LIMB_REGIONS = {
  hand: ['hands', 'leftHand', 'rightHand'],
  elbow: ['elbows', 'leftElbow', 'rightElbow'],
  foot: ['feet', 'leftFoot', 'rightFoot'],
  knee: ['knees', 'leftKnee', 'rightKnee'],
} as const;

export const FLEXION_TARGETS = {
  elbow: ['elbowFlexion', 'leftElbowFlexion', 'rightElbowFlexion'],
  knee: ['kneeFlexion', 'leftKneeFlexion', 'rightKneeFlexion'],
} as const;

const targetNameSchema = z.enum([
  ...TORSO_REGIONS,
  ...Object.values(LIMB_REGIONS).flat(),
  ...Object.values(FLEXION_TARGETS).flat(),
  'balanceX',
  'balanceZ',
  'supportClearance',
]);

const VARIABLE_PATTERN = new RegExp(
  `^(${[
    '(position|dumbbell\\.position)\\.[xyz]',
    '(pelvis|spine|head)\\.(pitch|twist|roll)',
    '(arms|leftArm|rightArm)\\.((direction|bendDirection|handTarget)\\.[xyz]|flexion)',
    '(legs|leftLeg|rightLeg)\\.(footTarget\\.[xyz]|hipFlexion|hipAbduction|kneeFlexion|plantarFlexion)',
  ].join('|')})$`,
);

const tripleSchema = z.tuple([z.number(), z.number(), z.number()]);
const directionSchema = tripleSchema.refine(
  (values) => values.some((value) => value !== 0),
  'a direction must not be [0, 0, 0]',
);
const fractionSchema = z.number().min(0).lt(1);

const limbFields = {
  poleVector: directionSchema,
  pinnedJoint: z.enum(['end', 'middle']),
  isSliding: z.boolean(),
};

const armSchema = z
  .strictObject({
    ...limbFields,
    referenceFrame: z.enum(TARGET_FRAMES).exclude(['none', 'dumbbell']),
    direction: directionSchema,
    bendDirection: directionSchema,
    forearmDirection: directionSchema,
    flexion: z.number().min(0),
    handTarget: tripleSchema,
    restsOn: z.enum(['floor', 'body', 'nothing']),
    supination: z.number(),
    palmNormal: directionSchema,
    fingerDirection: directionSchema,
    wristFlexion: z.number(),
    wristDeviation: z.number(),
    scapularElevation: z.number(),
    scapularProtraction: z.number(),
    grip: z.enum(HAND_SHAPES),
  })
  .partial();

const legSchema = z
  .strictObject({
    ...limbFields,
    referenceFrame: z.enum(['pelvis', 'world']),
    hipFlexion: z.number(),
    hipAbduction: z.number(),
    hipRotation: z.number(),
    kneeFlexion: z.number().min(0),
    plantarFlexion: z.number(),
    toeBend: z.number(),
    footTarget: tripleSchema,
    heelLiftAngle: z.number(),
    yaw: z.number(),
    roll: z.number(),
  })
  .partial();

const dumbbellSchema = z
  .strictObject({
    referenceFrame: z.enum(['chest', 'world']),
    position: tripleSchema,
    rotation: tripleSchema,
    elbowFlexion: z.number().min(3),
    poleVector: directionSchema,
  })
  .partial();

const presetName = { preset: z.string().optional() };
const expandPresetName = (value: unknown): unknown =>
  typeof value === 'string' ? { preset: value } : value;
const armChangeSchema = z.preprocess(expandPresetName, armSchema.extend(presetName));
const legChangeSchema = z.preprocess(expandPresetName, legSchema.extend(presetName));

const poseChangeSchema = z
  .strictObject({
    stance: z.string(),
    anchor: z.enum(['pelvis', 'neck', 'knees', 'ankles']),
    position: tripleSchema,
    pelvis: tripleSchema,
    spine: tripleSchema,
    head: tripleSchema,
    floorContactRegion: z.enum(TORSO_REGIONS).nullable(),
    arms: armChangeSchema,
    leftArm: armChangeSchema,
    rightArm: armChangeSchema,
    legs: legChangeSchema,
    leftLeg: legChangeSchema,
    rightLeg: legChangeSchema,
    dumbbell: z.preprocess(expandPresetName, dumbbellSchema.extend(presetName)),
    constraints: z.record(
      z.string().regex(VARIABLE_PATTERN, 'unknown constraint variable'),
      z
        .partialRecord(targetNameSchema, z.number())
        .refine((target) => Object.keys(target).length === 1, 'a variable takes exactly one target')
        .nullable(),
    ),
  })
  .partial();

const supportSchema = z.strictObject({
  type: z.enum(['chair', 'wall']),
  x: z.number().default(0),
  z: z.number(),
  yaw: z.number().default(0),
});

const keyframeSchema = poseChangeSchema.extend({
  time: fractionSchema,
  holdDuration: fractionSchema.default(0),
  isAirborne: z.boolean().default(false),
});

export const motionSchema = z
  .strictObject({
    durationSeconds: z.number().positive(),
    stance: z.string(),
    loopMode: z.enum(['forward', 'reverse']).default('forward'),
    sideMode: z.enum(SIDE_MODES).default('symmetric'),
    dumbbellMode: z.enum(DUMBBELL_MODES).default('none'),
    supportObject: supportSchema.optional(),
    muscles: z.partialRecord(z.enum(MUSCLE_MASK_NAMES), z.number().min(0).max(1)),
    muscleSides: z.partialRecord(z.enum(MUSCLE_MASK_NAMES), z.enum(BODY_SIDES)).optional(),
    camera: z.tuple([z.number(), z.number()]),
    previewTimes: z.array(z.number().min(0).max(2)).length(6).optional(),
    keyPoseTimes: z.array(z.number().min(0).max(2)).min(2).max(4).optional(),
    keyframes: z.array(keyframeSchema).min(1),
  })
  .refine((motion) => motion.keyframes[0]?.time === 0, 'the first keyframe must have time 0')
  .refine(
    ({ sideMode, dumbbellMode }) =>
      sideMode !== 'alternate' || (dumbbellMode !== 'left' && dumbbellMode !== 'right'),
    'a one-hand dumbbell would jump between hands with sideMode "alternate"; use "single"',
  )
  .refine(
    ({ sideMode, muscleSides }) => sideMode === 'single' || muscleSides === undefined,
    'muscleSides requires sideMode "single"',
  );

export const presetsSchema = z.strictObject({
  armPresets: z.record(z.string(), armSchema),
  legPresets: z.record(z.string(), legSchema),
  dumbbellPresets: z.record(z.string(), dumbbellSchema),
  stances: z.record(
    z.string(),
    poseChangeSchema.extend({ supportObject: supportSchema.optional() }),
  ),
});

export type Triple = z.infer<typeof tripleSchema>;
export type ArmFields = z.infer<typeof armSchema>;
export type LegFields = z.infer<typeof legSchema>;
export type DumbbellFields = z.infer<typeof dumbbellSchema>;
export type PoseChange = z.infer<typeof poseChangeSchema>;
export type Keyframe = z.infer<typeof keyframeSchema>;
export type Motion = z.infer<typeof motionSchema>;
export type MotionInput = z.input<typeof motionSchema>;
export type Presets = z.infer<typeof presetsSchema>;
export type Anchor = NonNullable<PoseChange['anchor']>;
export type TorsoRegion = (typeof TORSO_REGIONS)[number];
