/** Everything that the app asks of the device. An entry point hands in one of each. */
import type { Day, ThemeChoice } from '@downlane/shared';
import type { ComponentType, ReactElement } from 'react';
import type { SqlConnection } from '../db/connection';

export interface PhotoData {
    base64: string;
    md5: string;
}

/** The folder of ball photos. Its path can change between launches, so photos are known by name. */
export interface PhotoFolder {
    list(): Promise<string[]>;
    /** A URI to display, or null when the file is missing. */
    locate(name: string): Promise<string | null>;
    /** Moves a temporary file in. */
    adopt(uri: string, name: string): Promise<void>;
    read(name: string): Promise<PhotoData | null>;
    /** Returns the MD5 of the file as it was written. */
    write(name: string, base64: string): Promise<string>;
    remove(name: string): Promise<void>;
}

export interface ImageSource {
    /** Temporary URIs. None when the bowler cancels. */
    pick(limit: number): Promise<string[]>;
    /** What was picked while Android had the app shut down. */
    recover(): Promise<string[]>;
    /** Re-encodes to a temporary JPEG of bounded size, without the original's metadata. */
    shrink(uri: string): Promise<string>;
}

/** Files on their way in or out. */
export interface TransitFiles {
    sizeOf(uri: string): Promise<number>;
    readInPieces(uri: string, onPiece: (bytes: Uint8Array) => Promise<void>): Promise<void>;
    /** Returns the URI of the file, which has its name only once it is whole. */
    writeInPieces(name: string, produce: (append: (text: string) => Promise<void>) => Promise<void>): Promise<string>;
    discard(uri: string): Promise<void>;
    /** Removes briefs and exports that were shared. */
    clearShared(): Promise<void>;
    /** Removes those, and every copy that a picker or the image view has cached. */
    clearAll(): Promise<void>;
}

export interface DayChooserProps {
    label: string;
    value: Day | null;
    onChange: (day: Day | null) => void;
    /** Draws the app's field, which calls `open` when it is pressed. */
    renderField: (open: () => void) => ReactElement;
}

export interface Services {
    openDatabase(): Promise<SqlConnection>;
    photos: PhotoFolder;
    images: ImageSource;
    files: TransitFiles;
    /** A temporary URI, or null when the bowler cancels. */
    pickDocument(): Promise<string | null>;
    /** Returns the URI of the PDF. */
    printToFile(html: string, name: string): Promise<string>;
    /** Resolves alike whether or not the bowler went through with it. */
    share(file: { uri: string; name: string; mimeType: string }): Promise<void>;
    DayChooser: ComponentType<DayChooserProps>;
    /** Themes what the system draws for the app: keyboards, dropdowns and date dialogs. */
    applyTheme(choice: ThemeChoice): void;
    /** A light haptic. */
    tick(): void;
    /** Keeps the screen on until the returned function is called. */
    stayAwake(): () => void;
}
