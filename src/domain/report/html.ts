/** Markup that `html` has built, and that is safe to interpolate as it is. */
export interface Markup {
    readonly markup: string;
}

type Interpolation = Markup | string | number | false | null | Interpolation[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function renderInterpolation(value: Interpolation): string {
    if (value === false || value === null) return '';
    if (Array.isArray(value)) return value.map(renderInterpolation).join('');
    if (typeof value === 'object') return value.markup;
    return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** Template tag that escapes every interpolated string, so that users' text cannot become markup. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
    return { markup: strings.map((text, index) => text + renderInterpolation(values[index] ?? null)).join('') };
}
