import { isHeldInBothHands } from '@/lib/coach/pose/solve-body';

import { buildFrame } from './build-frame';
import { getFlexedLimbs, measureResidual, measureSupportErrors } from './constraint-targets';
import { solveLeastSquares } from './least-squares';
import { isFlexionConstraint, type Constraint, type PoseSpec } from './pose-spec';
import type { Stage } from './stage';

/** A unit step of an angle variable then moves the body about as far as one of a length variable. */
const DEGREES_PER_UNIT = 60;
const MAX_RESIDUAL = 0.004;
const MAX_AUTOMATIC_SHIFT = 0.08;
const POSITION_VARIABLES = ['position.x', 'position.y', 'position.z'];
const COMPONENT_INDICES: Record<string, number> = { x: 0, y: 1, z: 2, pitch: 0, twist: 1, roll: 2 };
/** Soft tissue gives way under the body's weight. */
const TORSO_CONTACT_DEPTH = 0.004;

export interface SolvedSpec {
  spec: PoseSpec;
  problems: string[];
}

/** Meets the constraints, then moves the torso as little as keeps every fixed limb in its place. */
export function solveConstraints(stage: Stage, authoredSpec: PoseSpec): SolvedSpec {
  const constraints = getActiveConstraints(stage, authoredSpec);
  const variables = constraints.map(({ variable }) => variable);
  const getResiduals = (spec: PoseSpec, includesSupport: boolean): number[] => {
    const built = buildFrame(stage, spec);
    const supportErrors = includesSupport ? measureSupportErrors(stage, built.frame) : [];
    return [
      ...constraints.map((constraint) => measureResidual(stage, spec, built, constraint)),
      ...supportErrors,
    ];
  };
  const solve = (spec: PoseSpec, paths: string[], includesSupport: boolean): PoseSpec => {
    const deltas = solveLeastSquares(paths.length, (values) =>
      getResiduals(offsetVariables(spec, paths, values), includesSupport),
    );
    return offsetVariables(spec, paths, deltas);
  };

  const constrainedSpec = solve(authoredSpec, variables, false);
  const isSupported = measureSupportErrors(stage, buildFrame(stage, constrainedSpec).frame).every(
    (error) => Math.abs(error) < 0.0005,
  );
  const spec = isSupported
    ? constrainedSpec
    : solve(constrainedSpec, [...new Set([...variables, ...POSITION_VARIABLES])], true);

  const problems = getResiduals(spec, false).flatMap((residual, index) => {
    const { variable, target, value } = constraints[index];
    return Math.abs(residual) > MAX_RESIDUAL
      ? `constraint ${variable} -> ${target} ${value} misses by ${Math.round(residual * 1000)} mm; choose a variable that moves this target, start nearer to the solution, or drop it with "${variable}": null`
      : [];
  });
  const shifts = spec.position.map((value, index) => value - constrainedSpec.position[index]);
  const hasPinnedMiddle = [...spec.arms, ...spec.legs].some(
    (limb) => limb.pinnedJoint === 'middle',
  );
  if (!hasPinnedMiddle && Math.hypot(...shifts) > MAX_AUTOMATIC_SHIFT) {
    problems.push(
      `a fixed hand or foot is out of reach unless position moves by [${shifts.map((shift) => shift.toFixed(2)).join(', ')}]; correct position or the target`,
    );
  }
  return { spec, problems };
}

function getActiveConstraints(stage: Stage, spec: PoseSpec): Constraint[] {
  const { frame } = buildFrame(stage, spec);
  const constraints = spec.constraints.filter(
    (constraint) =>
      !isFlexionConstraint(constraint) || getFlexedLimbs(frame, constraint.target).length > 0,
  );
  if (spec.floorContactRegion && !constraints.some(({ variable }) => variable === 'position.y')) {
    constraints.push({
      variable: 'position.y',
      target: spec.floorContactRegion,
      value: -TORSO_CONTACT_DEPTH,
    });
  }
  const { elbowFlexion } = spec.dumbbell;
  if (isHeldInBothHands(stage.dumbbellMode) && elbowFlexion !== undefined) {
    constraints.push({
      variable: 'dumbbell.distanceOffset',
      target: 'elbowFlexion',
      value: elbowFlexion,
    });
  }
  return constraints;
}

function offsetVariables(spec: PoseSpec, paths: string[], deltas: number[]): PoseSpec {
  const result = structuredClone(spec);
  paths.forEach((path, index) => {
    const [part, ...fields] = path.split('.');
    const isAngle = /(pitch|twist|roll|lexion|Abduction)$/.test(path);
    const delta = deltas[index] * (isAngle ? DEGREES_PER_UNIT : 1);
    for (const owner of getOwners(result, part)) {
      const container: unknown = fields.length === 2 ? Reflect.get(owner, fields[0]) : owner;
      if (typeof container !== 'object' || container === null) {
        throw new Error(`constraint variable ${path} needs the pose to set ${fields[0]}`);
      }
      const field = fields[fields.length - 1];
      const key = COMPONENT_INDICES[field] ?? field;
      Reflect.set(container, key, Number(Reflect.get(container, key) ?? 0) + delta);
    }
  });
  return result;
}

function getOwners(spec: PoseSpec, part: string): object[] {
  const { position, pelvis, spine, head, dumbbell, arms, legs } = spec;
  const owners: Record<string, object[]> = {
    position: [position],
    pelvis: [pelvis],
    spine: [spine],
    head: [head],
    dumbbell: [dumbbell],
    arms,
    leftArm: [arms[0]],
    rightArm: [arms[1]],
    legs,
    leftLeg: [legs[0]],
    rightLeg: [legs[1]],
  };
  return owners[part];
}
