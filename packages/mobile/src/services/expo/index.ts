import { getDocumentAsync } from 'expo-document-picker';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Appearance } from 'react-native';
import { bestEffort } from '../../utils/bestEffort';
import type { Services } from '../types';
import { openDatabase } from './database';
import { DayChooser } from './DayChooser';
import { files } from './files';
import { images } from './images';
import { photos } from './photos';
import { printToFile } from './printing';

export const expoServices: Services = {
    openDatabase,
    photos,
    images,
    files,
    printToFile,
    DayChooser,
    // Android providers often give JSON another type, so a narrower one would gray the file out.
    pickDocument: async () => (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.uri ?? null,
    share: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
    applyTheme: (choice) => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
    tick: () => void bestEffort(selectionAsync()),
    stayAwake() {
        const awake = bestEffort(activateKeepAwakeAsync());
        return () => void bestEffort(awake.then(() => deactivateKeepAwake()));
    },
};
