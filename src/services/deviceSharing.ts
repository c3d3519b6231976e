import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing, TextFile } from './types';

const IOS_TYPE_IDENTIFIERS: Record<TextFile['mimeType'], string> = {
    'text/plain': 'public.utf8-plain-text',
    'text/csv': 'public.comma-separated-values-text',
    'application/json': 'public.json',
};

// iOS ignores the margins of the CSS `@page` rule.
const IOS_PAGE_MARGINS = { top: 28, right: 28, bottom: 28, left: 28 };
// Without an explicit `textZoom`, Android's WebView scales the PDF's text by the sender's system font size.
const ANDROID_TEXT_ZOOM_PERCENT = 100;

export const deviceSharing: Sharing = {
    async shareTextFile({ fileName, mimeType, content }) {
        const file = new File(Paths.cache, fileName);
        file.create({ overwrite: true });
        file.write(content);
        await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
    },
    async sharePdf({ fileName, html }) {
        const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS, textZoom: ANDROID_TEXT_ZOOM_PERCENT });
        const file = new File(Paths.cache, fileName);
        await new File(uri).move(file, { overwrite: true });
        await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    async shareMessage(message) {
        await Share.share({ message });
    },
};
