import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { Grid, GridColumn } from '@/components/layout/Grid';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabHeader } from '@/components/layout/TabHeader';
import { UnitToggle } from '@/components/radar/UnitToggle';
import { useIsPortraitLocked } from '@/hooks/useIsPortraitLocked';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { preferencesChanged, selectSettings } from '@/state/settings/settingsSlice';
import { GRID_WIDTH } from '@/styles/metrics';

import { BackupSection } from './BackupSection';
import { DefaultDistanceRow } from './DefaultDistanceRow';
import { PremiumSection } from './PremiumSection';
import { SwitchRow } from './SwitchRow';
import { ThemeRow } from './ThemeRow';

export function SettingsScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const settings = useAppSelector(selectSettings);
    const isPortraitLocked = useIsPortraitLocked();
    return (
        <ScreenFrame header={<TabHeader title="Settings" />} contentWidth={GRID_WIDTH}>
            <ScrollContent>
                <Grid>
                    <GridColumn>
                        <Section title="Radar">
                            <RowGroup>
                                <ListRow icon="speedometer" title="Speed unit">
                                    <UnitToggle />
                                </ListRow>
                                <DefaultDistanceRow />
                            </RowGroup>
                        </Section>
                        <Section title="During a game">
                            <RowGroup>
                                <SwitchRow
                                    icon="vibrate"
                                    title="Haptics"
                                    isOn={settings.haptics}
                                    onChange={(haptics) => dispatch(preferencesChanged({ haptics }))}
                                />
                                <SwitchRow
                                    icon="screen-rotation-lock"
                                    title="Portrait lock"
                                    isOn={isPortraitLocked}
                                    onChange={(portraitLock) => dispatch(preferencesChanged({ portraitLock }))}
                                />
                                <ThemeRow />
                            </RowGroup>
                        </Section>
                    </GridColumn>
                    <GridColumn>
                        <PremiumSection />
                        <BackupSection />
                        <Section title="About">
                            <RowGroup>
                                <ListRow icon="information-outline" title="Version" value={Constants.expoConfig?.version} />
                                <ListRow
                                    icon="shield-check-outline"
                                    title="Moundside collects no data"
                                    description="No account, no ads, no tracking."
                                />
                            </RowGroup>
                        </Section>
                    </GridColumn>
                </Grid>
            </ScrollContent>
        </ScreenFrame>
    );
}
