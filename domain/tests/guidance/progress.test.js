import assert from 'node:assert/strict';
import fc from 'fast-check';
import { describe, it } from 'vitest';
import { offsetPosition } from '../../map/geometry.js';
import {
  createFix,
  createGridCourse,
  getFinalProgress,
  listDriveFixes,
  toPosition,
  traceProgress,
} from './trips.js';

// prettier-ignore
const ROUTES = {
  corner: [[0, 0], [300, 0], [300, 300]],
  crossing: [[0, 0], [300, 0], [300, 100], [200, 100], [200, -200]],
  doubleBack: [[0, 0], [300, 0], [100, 0], [100, 200]],
  dividedRoad: [[0, 0], [300, 0], [300, 20], [100, 20]],
};

function assertOffset({ offsetMeters }, expectedMeters, toleranceMeters = 1) {
  assert.ok(
    Math.abs(offsetMeters - expectedMeters) <= toleranceMeters,
    `offsetMeters must be within ${toleranceMeters} of ${expectedMeters}; received ${offsetMeters}`,
  );
}

describe('advanceProgress with GPS noise', () => {
  const noiseArbitrary = fc.record({
    errorMeters: fc.integer({ min: 0, max: 15 }),
    errorBearingDegrees: fc.integer({ min: 0, max: 359 }),
    isSkipped: fc.boolean(),
  });

  for (const [name, gridPoints] of Object.entries(ROUTES)) {
    it(`follows the ${name} route with 15 m of jitter and half of the fixes skipped`, () => {
      const course = createGridCourse(gridPoints);
      const exactFixes = listDriveFixes(gridPoints);
      const noisesArbitrary = fc.tuple(...exactFixes.map(() => noiseArbitrary));

      const property = fc.property(noisesArbitrary, (noises) => {
        const fixes = noises
          .map(({ errorMeters, errorBearingDegrees }, index) => ({
            ...exactFixes[index],
            ...offsetPosition(exactFixes[index], errorMeters, errorBearingDegrees),
            trueOffsetMeters: index * 10,
          }))
          .filter((fix, index) => !noises[index].isSkipped);

        for (const progress of traceProgress(course, fixes)) {
          assertOffset(progress, progress.fix.trueOffsetMeters, 40);
          assert.equal(progress.needsNewRoute, false);
        }
      });
      fc.assert(property, { numRuns: 200, seed: 1 });
    });
  }

  it('tells the two passes of one street apart without a heading', () => {
    const fixes = listDriveFixes(ROUTES.doubleBack).map((fix) => ({
      ...fix,
      headingDegrees: null,
    }));

    const trace = traceProgress(createGridCourse(ROUTES.doubleBack), fixes.slice(0, 50));

    trace.forEach((progress, index) => assertOffset(progress, index * 10));
  });

  it('stays on the first pass while it waits before a U-turn', () => {
    const waitingFixes = [288, 270, 290, 272].map((eastMeters) =>
      createFix([eastMeters, 0], { speedMetersPerSecond: 0 }),
    );
    const fixes = [...listDriveFixes(ROUTES.doubleBack).slice(0, 28), ...waitingFixes];

    assertOffset(getFinalProgress(createGridCourse(ROUTES.doubleBack), fixes), 272);
  });

  it('catches up after a gap that spans several turns', () => {
    const fixes = [createFix([0, 0]), createFix([200, -100])];

    assertOffset(getFinalProgress(createGridCourse(ROUTES.crossing), fixes), 700);
  });

  it('ignores a fix that is less accurate than 50 m', () => {
    const fixes = [createFix([50, 0]), createFix([300, 300], { accuracyMeters: 51 })];

    assertOffset(getFinalProgress(createGridCourse(ROUTES.corner), fixes), 50);
  });
});

describe('needsNewRoute', () => {
  function traceNeedsNewRoute(fixes, options) {
    const course = createGridCourse(ROUTES.corner, options);
    return traceProgress(course, fixes).map((progress) => progress.needsNewRoute);
  }

  function createFixesSouthOfLine(gapsMeters) {
    return gapsMeters.map((gapMeters) => createFix([0, -gapMeters]));
  }

  it('is set by the third fix off the line', () => {
    const fixes = createFixesSouthOfLine([0, 40, 50, 60]);

    assert.deepEqual(traceNeedsNewRoute(fixes), [false, false, false, true]);
  });

  it('is not set by outliers that are not consecutive', () => {
    const fixes = createFixesSouthOfLine([0, 90, 90, 0, 90, 90]);

    assert.ok(!traceNeedsNewRoute(fixes).includes(true));
  });

  it('is cleared by a return to the line', () => {
    const fixes = createFixesSouthOfLine([0, 40, 50, 60, 0]);

    assert.equal(traceNeedsNewRoute(fixes).at(-1), false);
  });

  it('is set by driving along the line in the wrong direction', () => {
    const reversedFixes = [190, 180, 170].map((eastMeters) =>
      createFix([eastMeters, 0], { headingDegrees: 270, speedMetersPerSecond: 10 }),
    );

    assert.equal(traceNeedsNewRoute([createFix([200, 0]), ...reversedFixes]).at(-1), true);
  });

  it('is not set on the way from a car park to the start of the line', () => {
    const fixes = createFixesSouthOfLine([120, 120, 125, 100, 60, 0]);

    assert.ok(!traceNeedsNewRoute(fixes, { origin: fixes[0] }).includes(true));
  });

  it('is set by leaving a car park away from the line', () => {
    const fixes = createFixesSouthOfLine([120, 160, 170, 180]);

    assert.equal(traceNeedsNewRoute(fixes, { origin: fixes[0] }).at(-1), true);
  });

  it('is set on an estimate only after 500 m', () => {
    const fixes = createFixesSouthOfLine([100, 200, 490, 510]);

    assert.deepEqual(traceNeedsNewRoute(fixes, { isEstimate: true }), [false, false, false, true]);
  });
});

describe('hasArrived', () => {
  function hasArrivedAt(gridPoint, options) {
    const course = createGridCourse(ROUTES.corner, options);
    return getFinalProgress(course, [createFix(gridPoint)]).hasArrived;
  }

  it('is set 24 m before the end of a drive', () => {
    assert.equal(hasArrivedAt([300, 276]), true);
  });

  it('is not set 26 m before the end of a drive', () => {
    assert.equal(hasArrivedAt([300, 274]), false);
  });

  it('is set for a car where the road ends short of the destination', () => {
    assert.equal(hasArrivedAt([300, 300], { destination: toPosition([400, 300]) }), true);
  });

  it('is not set for a pedestrian where the road ends short of the destination', () => {
    const options = { destination: toPosition([400, 300]), mode: 'walk' };

    assert.equal(hasArrivedAt([300, 300], options), false);
  });

  it('is set at a destination that is reached by another way', () => {
    assert.equal(hasArrivedAt([410, 300], { destination: toPosition([400, 300]) }), true);
  });

  it('is set at the end of an estimate', () => {
    assert.equal(hasArrivedAt([320, 300], { isEstimate: true }), true);
  });

  it('is not set by passing the destination on the other carriageway', () => {
    const fixes = listDriveFixes(ROUTES.dividedRoad.slice(0, 2));

    assert.equal(getFinalProgress(createGridCourse(ROUTES.dividedRoad), fixes).hasArrived, false);
  });

  it('stays set after the user moves on', () => {
    const fixes = [createFix([300, 300]), createFix([300, 100])];

    assert.equal(getFinalProgress(createGridCourse(ROUTES.corner), fixes).hasArrived, true);
  });
});
