import type { Sharing } from '@/services/types';

const MAX_PREVIEW_LENGTH = 200_000;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
    tag: Tag,
    cssText: string,
    properties: Partial<HTMLElementTagNameMap[Tag]> = {},
): HTMLElementTagNameMap[Tag] {
    const element = Object.assign(document.createElement(tag), properties);
    element.style.cssText = cssText;
    return element;
}

function showDialog(title: string, content: HTMLElement, actions: HTMLElement[]): void {
    const dialog = createElement('dialog', 'width: min(800px, 84vw); border: 0; border-radius: 16px; font: 15px/1.4 sans-serif');
    const closeButton = createElement('button', 'padding: 12px 20px', {
        textContent: 'Close preview',
        onclick: () => dialog.close(),
    });
    const buttonRow = createElement('div', 'display: flex; gap: 16px; align-items: center; justify-content: flex-end');
    content.dataset.testid = 'shared-text';
    buttonRow.append(...actions, closeButton);
    dialog.append(createElement('strong', 'overflow-wrap: anywhere', { textContent: title }), content, buttonRow);
    dialog.addEventListener('close', () => dialog.remove());
    document.body.append(dialog);
    dialog.showModal();
}

function createTextView(text: string): HTMLElement {
    const textContent = text.length > MAX_PREVIEW_LENGTH ? 'Too long to show here. Download it.' : text;
    return createElement('pre', 'max-height: 60vh; overflow: auto; font: inherit; white-space: pre-wrap', { textContent });
}

/** Stands in for the system share sheet: shows what would be shared. */
export const browserSharing: Sharing = {
    async shareTextFile({ fileName, mimeType, content }) {
        const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
        showDialog(fileName, createTextView(content), [
            createElement('a', '', { textContent: 'Download', href, download: fileName }),
        ]);
    },
    async sharePdf({ fileName, html }) {
        const frame = createElement('iframe', 'width: 100%; height: 60vh; margin: 12px 0; border: 0', { srcdoc: html });
        const onclick = (): void => frame.contentWindow?.print();
        showDialog(fileName, frame, [createElement('button', 'padding: 12px 20px', { textContent: 'Print', onclick })]);
    },
    async shareMessage(message) {
        showDialog('Message', createTextView(message), []);
    },
};
