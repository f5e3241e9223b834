import assert from 'node:assert/strict';
import { describe, it } from 'vitest';
import { createCourse } from '../../guidance/course.js';
import { findNextStep } from '../../guidance/instructions.js';
import { calculateRemainder } from '../../guidance/remainder.js';
import {
  createFix,
  createGridCourse,
  getFinalProgress,
  listDriveFixes,
  toPosition,
  traceProgress,
} from './trips.js';

// prettier-ignore
const GRID_POINTS = [[0, 0], [1005, 0], [1005, 200]];
const course = createGridCourse(GRID_POINTS);

function listCues(fixes) {
  const cues = new Set(traceProgress(course, fixes).map((progress) => progress.cue));
  return [...cues].map(({ step, distanceMeters, isFinal }) =>
    isFinal ? step.instruction : `${step.instruction} in ${Math.round(distanceMeters / 50) * 50} m`,
  );
}

function getRemainderAt(gridPoint, remainderCourse = course) {
  const fix = createFix(gridPoint);
  return calculateRemainder(getFinalProgress(remainderCourse, [fix]), fix);
}

describe('cues', () => {
  it('announce a turn from afar, on approach and at the junction', () => {
    assert.deepEqual(listCues(listDriveFixes(GRID_POINTS)), [
      'step 0',
      'step 1 in 1000 m',
      'step 1 in 350 m',
      'step 1',
      'step 2 in 200 m',
    ]);
  });

  it('do not repeat when the position moves back and forth', () => {
    const fixes = [0, 950, 880, 950].map((eastMeters) => createFix([eastMeters, 0]));

    assert.deepEqual(listCues(fixes), ['step 0', 'step 1']);
  });

  it('leave out a turn that was passed between two fixes', () => {
    const fixes = [createFix([0, 0]), createFix([1005, 50])];

    assert.deepEqual(listCues(fixes), ['step 0', 'step 2 in 150 m']);
  });

  it('come earlier at motorway speed', () => {
    const fixes = [createFix([0, 0]), createFix([865, 0], { speedMetersPerSecond: 30 })];

    assert.deepEqual(listCues(fixes), ['step 0', 'step 1']);
  });
});

describe('findNextStep', () => {
  it('keeps a turn current inside its junction', () => {
    assert.equal(findNextStep(course, 1010).stepIndex, 1);
  });

  it('moves on once the junction is behind', () => {
    assert.equal(findNextStep(course, 1020).stepIndex, 2);
  });
});

describe('calculateRemainder', () => {
  it('measures the distance along the line', () => {
    assert.equal(Math.round(getRemainderAt([505, 10]).distanceMeters), 700);
  });

  it('counts only the part of the current step that is ahead', () => {
    assert.equal(Math.round(getRemainderAt([505, 0]).durationSeconds), 70);
  });

  it('leaves the part behind the user out of the line', () => {
    assert.equal(getRemainderAt([1005, 100]).points.length, 2);
  });

  it("adds the time from the road's end to the destination of a walk", () => {
    const walk = createGridCourse(GRID_POINTS, {
      mode: 'walk',
      destination: toPosition([1005, 340]),
    });

    assert.equal(Math.round(getRemainderAt([5, 0], walk).durationSeconds), 120 + 100);
  });

  it('scales the duration of an estimate by the distance left', () => {
    const estimate = createGridCourse(GRID_POINTS.slice(0, 2), { isEstimate: true });

    assert.equal(Math.round(getRemainderAt([1005, 300], estimate).durationSeconds), 30);
  });

  it('gives no duration without a route', () => {
    const directCourse = createCourse({ destination: toPosition([0, 0]), mode: 'drive' });

    assert.equal(getRemainderAt([500, 0], directCourse).durationSeconds, null);
  });

  it('gives no time for a route of zero length', () => {
    const emptyCourse = createGridCourse([GRID_POINTS[0], GRID_POINTS[0]]);

    assert.equal(getRemainderAt([0, 0], emptyCourse).durationSeconds, 0);
  });
});
