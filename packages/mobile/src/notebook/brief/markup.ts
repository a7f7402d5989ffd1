/** HTML that is known to be safe. Only the `markup` tag makes it. */
export interface Markup {
    readonly html: string;
}

type Content = Markup | string | number | false | null | undefined | readonly Content[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function render(content: Content): string {
    if (content === false || content === null || content === undefined) return '';
    if (typeof content !== 'object') return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? '');
    return 'html' in content ? content.html : content.map(render).join('');
}

/** A template whose values are escaped unless they are markup themselves, so text always stays text. */
export function markup(template: TemplateStringsArray, ...values: Content[]): Markup {
    return { html: template.map((part, index) => part + render(values[index])).join('') };
}

export function box(title: string, content: Content): Markup {
    return markup`<section><h2>${title}</h2>${content}</section>`;
}

export function table(headings: string[], rows: Content[][]): Markup {
    return markup`<table>
        <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
        <tbody>${rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`)}</tbody>
    </table>`;
}
