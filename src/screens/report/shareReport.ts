import { buildFileName } from '@/domain/report/fileName';
import { formatReportCsv } from '@/domain/report/reportCsv';
import { formatReportHtml } from '@/domain/report/reportHtml';
import type { GameReport } from '@/domain/report/reportModel';
import { formatReportText } from '@/domain/report/reportText';
import type { Sharing } from '@/services/types';
import { PRINT_STYLE_SHEET } from '@/styles/printStyleSheet';

export type ReportFormat = 'text' | 'message' | 'pdf' | 'csv';

export function shareReport(sharing: Sharing, report: GameReport, reportFormat: ReportFormat): Promise<void> {
    const getFileName = (extension: 'txt' | 'pdf' | 'csv'): string => buildFileName(report.title, report.game.startedAt, extension);
    switch (reportFormat) {
        case 'text':
            return sharing.shareTextFile({
                fileName: getFileName('txt'),
                mimeType: 'text/plain',
                content: formatReportText(report),
            });
        case 'message':
            return sharing.shareMessage(formatReportText(report));
        case 'pdf':
            return sharing.sharePdf({ fileName: getFileName('pdf'), html: formatReportHtml(report, PRINT_STYLE_SHEET) });
        case 'csv':
            return sharing.shareTextFile({ fileName: getFileName('csv'), mimeType: 'text/csv', content: formatReportCsv(report) });
    }
}
