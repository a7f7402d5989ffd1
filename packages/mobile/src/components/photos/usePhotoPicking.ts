import { useEffect, useEffectEvent, useState } from 'react';
import { useAction, useNotify, useServices } from '../../hooks';
import { storePhoto, useAppDispatch } from '../../state';
import { bestEffort } from '../../utils/bestEffort';

export interface PhotoPicking {
    pick: (limit: number) => void;
    storing: boolean;
}

const PICKER_FAILED = "Photo couldn't be saved. If the picker will not open, restart the app: your changes are kept.";

/** Picks photos and stores them one at a time, handing over each name as it is ready. */
export function usePhotoPicking(onStored: (name: string) => void): PhotoPicking {
    const dispatch = useAppDispatch();
    const notify = useNotify();
    const { images } = useServices();
    const [storing, setStoring] = useState(false);

    const store = async (uris: string[]): Promise<void> => {
        if (uris.length === 0) return;
        setStoring(true);
        for (const uri of uris) await dispatch(storePhoto(uri)).then(onStored, () => notify("Photo couldn't be saved"));
        setStoring(false);
    };

    const recover = useEffectEvent(() => bestEffort(images.recover().then(store)));
    useEffect(() => void recover(), []);

    return { storing, pick: useAction(async (limit: number) => store(await images.pick(limit)), PICKER_FAILED) };
}
