import { computeAxis } from '../chartGeometry';

it.each([
    [55, 55, { min: 54, step: 1, sectionCount: 2 }],
    [47.5, 58.8, { min: 45, step: 5, sectionCount: 3 }],
    [10, 180, { min: 0, step: 50, sectionCount: 4 }],
])('encloses speeds from %d to %d in an axis of round values', (minValue, maxValue, expectedAxis) => {
    expect(computeAxis(minValue, maxValue)).toEqual(expectedAxis);
});
