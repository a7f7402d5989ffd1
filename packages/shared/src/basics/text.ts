/** What two spellings of one venue, league or pattern have in common. */
export function nameKey(name: string): string {
    return name.normalize('NFC').trim().replace(/\s+/g, ' ').replace(/[‘’]/g, "'").toLowerCase();
}

/** The words of a text without case, accents or punctuation. */
export function searchWords(text: string): string[] {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f'‘’]/g, '')
        .toLowerCase()
        .split(/[\s!-/:-@[-`{-~\u2010-\u2027]+/)
        .filter(Boolean);
}

export function plural(count: number, noun: string): string {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function capitalize(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The parts that are present, with dots between. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}
