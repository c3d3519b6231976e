import { useMemo, useState, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { ChipGroup, ChoiceChip } from '@/components/common/ChoiceChip';
import { IconAction } from '@/components/common/IconAction';
import { Fill, Row } from '@/components/common/Row';
import { createOptions } from '@/components/common/SegmentedControl';
import type { Appearance } from '@/domain/career';
import type { LocalDate, SpeedUnit } from '@/domain/types';
import { filterByRange, paginateSpeeds, type VelocityRange } from '@/domain/velocity';

import { VelocityChart } from './VelocityChart';

interface VelocityHistoryProps {
    appearances: Appearance[];
    today: LocalDate;
    unit: SpeedUnit;
}

const RANGE_OPTIONS = createOptions<VelocityRange>({ month: '30 days', year: 'Year', all: 'All' });

export function VelocityHistory({ appearances, today, unit }: VelocityHistoryProps): ReactElement {
    const [view, setView] = useState<{ range: VelocityRange; pageIndex: number }>({ range: 'all', pageIndex: 0 });
    const { range } = view;
    const pages = useMemo(() => paginateSpeeds(filterByRange(appearances, range, today)), [appearances, range, today]);
    const pageIndex = Math.min(view.pageIndex, pages.length - 1);
    const page = pages[pageIndex];
    return (
        <>
            <ChipGroup>
                {RANGE_OPTIONS.map(({ value, label }) => (
                    <ChoiceChip
                        key={value}
                        label={label}
                        isSelected={value === range}
                        onPress={() => setView({ range: value, pageIndex: 0 })}
                    />
                ))}
            </ChipGroup>
            {page ? <VelocityChart page={page} unit={unit} /> : <AppText tone="muted">No speeds in this range.</AppText>}
            {pages.length > 1 && (
                <Row>
                    <IconAction
                        icon="chevron-left"
                        label="Older outings"
                        isFilled
                        isDisabled={pageIndex === pages.length - 1}
                        onPress={() => setView({ range, pageIndex: pageIndex + 1 })}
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
                        onPress={() => setView({ range, pageIndex: pageIndex - 1 })}
                    />
                </Row>
            )}
        </>
    );
}
