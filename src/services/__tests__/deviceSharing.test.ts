import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deviceSharing } from '../deviceSharing';

const mockContentsByUri = new Map<string, string>();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// As in the native module, `create` and `move` refuse an existing file without `overwrite`, and only `move` is asynchronous.
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'file:///cache' },
    File: class {
        uri: string;

        constructor(...segments: string[]) {
            this.uri = segments.join('/');
        }

        create({ overwrite = false } = {}) {
            if (mockContentsByUri.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
            mockContentsByUri.set(this.uri, '');
        }

        write(content: string) {
            mockContentsByUri.set(this.uri, content);
        }

        async move(destination: { uri: string }, { overwrite = false } = {}) {
            await Promise.resolve();
            if (mockContentsByUri.has(destination.uri) && !overwrite) throw new Error(`${destination.uri} already exists`);
            mockContentsByUri.set(destination.uri, mockContentsByUri.get(this.uri)!);
            mockContentsByUri.delete(this.uri);
        }
    },
}));

const TEXT_FILE = { fileName: 'report.txt', mimeType: 'text/plain', content: 'Otters 1, Comets 2' } as const;
const PDF_DOCUMENT = { fileName: 'report.pdf', html: '<p>Final</p>' };

/** The content of each file at the moment that its share sheet opened. */
let sharedContents: (string | undefined)[];

beforeEach(() => {
    jest.clearAllMocks();
    mockContentsByUri.clear();
    sharedContents = [];
    jest.mocked(shareAsync).mockImplementation(async (uri) => void sharedContents.push(mockContentsByUri.get(uri)));
    jest.mocked(printToFileAsync).mockImplementation(async (options) => {
        const uri = 'file:///cache/Print/0A1B.pdf';
        mockContentsByUri.set(uri, `PDF of ${options?.html}`);
        return { uri, numberOfPages: 1 };
    });
});

describe('shareTextFile', () => {
    it.each([
        ['report.txt', 'text/plain', 'public.utf8-plain-text'],
        ['report.csv', 'text/csv', 'public.comma-separated-values-text'],
        ['backup.json', 'application/json', 'public.json'],
    ] as const)('shares %s from the cache as %s', async (fileName, mimeType, UTI) => {
        await deviceSharing.shareTextFile({ fileName, mimeType, content: '' });

        expect(shareAsync).toHaveBeenCalledWith(`file:///cache/${fileName}`, { mimeType, UTI });
    });

    it('shares the current content each time that a name is used', async () => {
        await deviceSharing.shareTextFile(TEXT_FILE);
        await deviceSharing.shareTextFile({ ...TEXT_FILE, content: 'Corrected' });

        expect(sharedContents).toEqual(['Otters 1, Comets 2', 'Corrected']);
    });

    it('rejects when the share sheet cannot open', async () => {
        jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));

        await expect(deviceSharing.shareTextFile(TEXT_FILE)).rejects.toThrow('No activity');
    });
});

describe('sharePdf', () => {
    it('shares the PDF under the given name, not the generated one', async () => {
        await deviceSharing.sharePdf(PDF_DOCUMENT);

        expect(shareAsync).toHaveBeenCalledWith('file:///cache/report.pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    });

    it('shares the current document each time that a name is used', async () => {
        await deviceSharing.sharePdf(PDF_DOCUMENT);
        await deviceSharing.sharePdf({ ...PDF_DOCUMENT, html: '<p>Corrected</p>' });

        expect(sharedContents).toEqual(['PDF of <p>Final</p>', 'PDF of <p>Corrected</p>']);
    });

    it('prints at a fixed text size', async () => {
        await deviceSharing.sharePdf(PDF_DOCUMENT);

        expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
    });

    it('rejects without opening the share sheet when printing fails', async () => {
        jest.mocked(printToFileAsync).mockRejectedValue(new Error('Disk full'));

        await expect(deviceSharing.sharePdf(PDF_DOCUMENT)).rejects.toThrow('Disk full');
        expect(shareAsync).not.toHaveBeenCalled();
    });
});

describe('shareMessage', () => {
    it('passes the text to React Native’s Share', async () => {
        const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

        await deviceSharing.shareMessage('Otters 1, Comets 2');

        expect(share).toHaveBeenCalledWith({ message: 'Otters 1, Comets 2' });
    });

    it('resolves when the user cancels', async () => {
        jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

        await expect(deviceSharing.shareMessage('Final')).resolves.toBeUndefined();
    });

    it('rejects when sharing fails', async () => {
        jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));

        await expect(deviceSharing.shareMessage('Final')).rejects.toThrow('No activity');
    });
});
