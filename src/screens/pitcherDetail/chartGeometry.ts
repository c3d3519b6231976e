import type { OutingSpeeds } from '@/domain/velocity';

export interface Axis {
    min: number;
    step: number;
    sectionCount: number;
}

const AXIS_STEPS = [1, 2, 5, 10, 20, 50];
const MAX_SECTION_COUNT = 5;

/** Returns an axis of round values with a margin below `minValue` and above `maxValue`. */
export function computeAxis(minValue: number, maxValue: number): Axis {
    const [lowest, highest] = [minValue - 1, maxValue + 1];

    function createAxis(step: number): Axis {
        const min = Math.floor(lowest / step) * step;
        return { min, step, sectionCount: Math.ceil((highest - min) / step) };
    }

    return AXIS_STEPS.map(createAxis).find((axis) => axis.sectionCount <= MAX_SECTION_COUNT) ?? createAxis(100);
}

/** Returns a speed for each point, on the line that passes through each outing's median at its middle point. */
export function interpolateMedians(outings: OutingSpeeds[]): number[] {
    let pointCount = 0;
    const vertices = outings.map(({ speeds, medianKph }) => {
        const index = pointCount + Math.floor(speeds.length / 2);
        pointCount += speeds.length;
        return { index, medianKph };
    });
    return Array.from({ length: pointCount }, (_value, index) => {
        const before = vertices.findLast((vertex) => vertex.index <= index);
        const after = vertices.find((vertex) => vertex.index > index);
        if (!before || !after) return (before ?? after)?.medianKph ?? 0;
        return before.medianKph + ((after.medianKph - before.medianKph) * (index - before.index)) / (after.index - before.index);
    });
}
