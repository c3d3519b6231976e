import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { MAX_FONT_SCALE } from '@/styles/typography';

import { AppText } from '../common/AppText';
import { Fill, Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { formatSpokenText } from './spokenText';

interface StatTableProps {
    title: string;
    headings: string[];
    rows: { label: string; description?: string; values: (string | number)[] }[];
    /** The width of each value column on a portrait phone. */
    columnWidth: number;
}

/** A value such as "~54.2" and its gap, at text scale 1. */
const VALUE_WIDTH = 52;

export function StatTable({ title, headings, rows, columnWidth }: StatTableProps): ReactElement {
    const { isWide } = useLayout();
    const width = columnWidth * (isWide ? 1.3 : 1);
    const cellStyle = [styles.cell, { width }];
    const maxValueScale = Math.min(MAX_FONT_SCALE, width / VALUE_WIDTH);
    return (
        <RowGroup>
            <Row style={styles.row}>
                <Fill>
                    <AppText role="heading" variant="label" tone="muted">
                        {title}
                    </AppText>
                </Fill>
                {headings.map((heading) => (
                    <AppText key={heading} aria-hidden allowFontScaling={isWide} variant="label" tone="muted" style={cellStyle}>
                        {heading}
                    </AppText>
                ))}
            </Row>
            {rows.map(({ label, description, values }, rowIndex) => (
                <Row
                    key={rowIndex}
                    accessible
                    aria-label={formatSpokenText(
                        `${label}: ${values.map((value, index) => `${headings[index]} ${value}`).join(', ')}`,
                    )}
                    accessibilityHint={description}
                    style={styles.row}
                >
                    <Fill>
                        <AppText variant="strong" size={15} numberOfLines={2}>
                            {label}
                        </AppText>
                        {description !== undefined && (
                            <AppText variant="caption" size={12} tone="muted">
                                {description}
                            </AppText>
                        )}
                    </Fill>
                    {values.map((value, index) => (
                        <AppText key={index} variant="numeral" size={19} maxFontSizeMultiplier={maxValueScale} style={cellStyle}>
                            {value}
                        </AppText>
                    ))}
                </Row>
            ))}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    row: { gap: 0, paddingVertical: 8 },
    cell: { textAlign: 'right' },
});
