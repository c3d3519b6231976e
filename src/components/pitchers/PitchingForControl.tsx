import type { ReactElement } from 'react';

import { formatPitchingFor } from '@/domain/labels';
import type { Game, PitchingFor } from '@/domain/types';

import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';

interface PitchingForControlProps {
    teams: Pick<Game, 'homeName' | 'awayName'>;
    value: PitchingFor;
    onChange: (pitchingFor: PitchingFor) => void;
}

const CHOICES: PitchingFor[] = ['away', 'home', 'both'];

export function PitchingForControl({ teams, value, onChange }: PitchingForControlProps): ReactElement {
    const options = CHOICES.map((choice) => ({ value: choice, label: formatPitchingFor(teams, choice) }));
    return (
        <Section title="Pitching for">
            <SegmentedControl label="Pitching for" options={options} value={value} onChange={onChange} />
        </Section>
    );
}
