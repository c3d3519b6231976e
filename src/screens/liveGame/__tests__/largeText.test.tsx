import { Dimensions } from 'react-native';

import { screen } from '@test/app';
import { openLiveGame } from '@test/liveGame';

import { FONT_FAMILIES } from '@/styles/typography';

function openWithLargeText(width: number, height: number) {
    Dimensions.set({ window: { width, height, scale: 2, fontScale: 1.3 } });
    return openLiveGame('ball');
}

describe('Live Game with large system text', () => {
    it.each([
        [320, 568, 1],
        [360, 640, 1.3],
        [844, 390, 1.3],
    ])('at %i x %i limits the text scale to %d', async (width, height, expectedScale) => {
        await openWithLargeText(width, height);

        expect(screen.getByText('No pitch limit')).toHaveProp('maxFontSizeMultiplier', expectedScale);
    });

    it('sets the stat labels in the condensed font', async () => {
        await openWithLargeText(360, 640);

        expect(screen.getByText('Strikes')).toHaveStyle({ fontFamily: FONT_FAMILIES.condensedSemiBold });
    });
});
