/** Converts a stat's visible text for screen readers, which say "tilde" for the estimate mark and pause at line breaks. */
export function formatSpokenText(text: string): string {
    return text.replace(/~(?=\d)/g, 'about ').replace(/\n/g, ' ');
}
