import { useMemo, useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { IconAction } from '@/components/common/IconAction';
import { Fill, Row } from '@/components/common/Row';
import type { Appearance } from '@/domain/career';
import type { SpeedUnit } from '@/domain/types';
import { getSpeedRangeKph, paginateSpeeds } from '@/domain/velocity';

import { VelocityChart } from './VelocityChart';

interface VelocityHistoryProps {
    /** Newest first, with at least one speed. */
    appearances: Appearance[];
    unit: SpeedUnit;
}

export function VelocityHistory({ appearances, unit }: VelocityHistoryProps): ReactElement {
    const [chosenPageIndex, setChosenPageIndex] = useState(0);
    const pages = useMemo(() => paginateSpeeds(appearances), [appearances]);
    const speedRangeKph = useMemo(() => getSpeedRangeKph(appearances), [appearances]);
    const pageIndex = Math.min(chosenPageIndex, pages.length - 1);
    const page = pages[pageIndex];
    return (
        <>
            {page && <VelocityChart page={page} speedRangeKph={speedRangeKph} unit={unit} />}
            {pages.length > 1 && (
                <Row>
                    <IconAction
                        icon="chevron-left"
                        label="Older outings"
                        isFilled
                        isDisabled={pageIndex === pages.length - 1}
                        onPress={() => setChosenPageIndex(pageIndex + 1)}
                    />
                    <Fill>
                        <AppText variant="caption" tone="muted" isCentered>
                            Page {pages.length - pageIndex} of {pages.length}
                        </AppText>
                    </Fill>
                    <IconAction
                        icon="chevron-right"
                        label="Newer outings"
                        isFilled
                        isDisabled={pageIndex === 0}
                        onPress={() => setChosenPageIndex(pageIndex - 1)}
                    />
                </Row>
            )}
        </>
    );
}
