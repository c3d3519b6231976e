import type { ReactElement } from 'react';

import { Fill, Row } from '../common/Row';
import { DistanceChip, type DistanceChipProps } from './DistanceChip';
import { UnitToggle } from './UnitToggle';

export function RadarToolbar(props: DistanceChipProps): ReactElement {
    return (
        <Row>
            <DistanceChip {...props} />
            <Fill />
            <UnitToggle />
        </Row>
    );
}
