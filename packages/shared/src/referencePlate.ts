/** One page of the bundled handbook. */
export interface ReferencePlate {
    id: string;
    category: string;
    title: string;
    body: string;
    imageAsset: string;
    /** The image in words, for screen readers. */
    imageDescription: string;
    relatedIds: string[];
    /** Names of the leaves that this plate is about, such as "3-10". */
    leaves: string[];
}

/** Plates are drawn at this size in points, which is the width of a small phone. */
export const PLATE_SIZE = { width: 360, height: 320 } as const;
