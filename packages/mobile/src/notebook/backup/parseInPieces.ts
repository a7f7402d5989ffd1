import {
    BackupRefusal,
    checkVersion,
    MAX_RECORDS,
    MAX_VALUE_BYTES,
    NOT_A_BACKUP,
    refuseCount,
    type ListName,
} from '@downlane/shared';
import { JSONParser, TokenType } from '@streamparser/json';

export interface PieceParser {
    /** Returns the photos that this piece completed. They are not kept. */
    write(bytes: Uint8Array): unknown[];
    /** Returns the document without its photos. */
    end(): Record<string, unknown>;
}

const MAX_DEPTH = 32;
const NESTING: Partial<Record<TokenType, number>> = {
    [TokenType.LEFT_BRACE]: 1,
    [TokenType.LEFT_BRACKET]: 1,
    [TokenType.RIGHT_BRACE]: -1,
    [TokenType.RIGHT_BRACKET]: -1,
};

function isListName(key: unknown): key is ListName {
    return Object.keys(MAX_RECORDS).includes(String(key));
}

/** Refuses a wrong version or a broken limit as soon as it streams past. */
export function parseInPieces(): PieceParser {
    const parser = new JSONParser();
    let document: Record<string, unknown> | undefined;
    let photos: unknown[] = [];
    let depth = 0;
    let started = false;
    let soundBytes = 0;
    let bytesSinceRecord = 0;

    parser.onToken = ({ token, offset }) => {
        soundBytes = offset;
        if (!started && token !== TokenType.LEFT_BRACE) throw new BackupRefusal(NOT_A_BACKUP);
        started = true;
        depth += NESTING[token] ?? 0;
        if (depth > MAX_DEPTH) throw new BackupRefusal('This is not a Downlane export: it is nested too deeply.');
    };

    parser.onValue = ({ value, key, parent, stack }) => {
        if (stack.length > 2) return;
        if (stack.length === 0) document = value as Record<string, unknown>;
        if (stack.length === 1 && key === 'schemaVersion') checkVersion(value);

        const list = stack[1]?.key;
        if (!isListName(list) || !Array.isArray(parent)) return;
        bytesSinceRecord = 0;
        if (Number(key) >= MAX_RECORDS[list]) refuseCount(list, MAX_RECORDS[list]);
        if (list === 'photos') photos.push(parent.pop());
    };

    return {
        write(bytes) {
            photos = [];
            bytesSinceRecord += bytes.length;
            try {
                parser.write(bytes);
            } catch (error) {
                if (error instanceof BackupRefusal) throw error;
                throw new BackupRefusal(
                    `The file is not valid JSON in UTF-8 past byte ${soundBytes}. It may be damaged, or not an export.`
                );
            }
            if (bytesSinceRecord > MAX_VALUE_BYTES) {
                throw new BackupRefusal(`The file holds a photo or record larger than ${MAX_VALUE_BYTES / 1024 ** 2} MB.`);
            }
            return photos;
        },
        end() {
            if (document) return document;
            throw new BackupRefusal(started ? 'The file is cut off before its end. Try copying it again.' : 'The file is empty.');
        },
    };
}
