import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { sharedFolder } from './folders';

const US_LETTER = { width: 612, height: 792 };
const MARGIN = 36;

/** iOS takes margins as an option and Android from CSS. Giving both could double them. */
export async function printToFile(html: string, name: string): Promise<string> {
    const page =
        Platform.OS === 'ios'
            ? { html, margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } }
            : { html: html.replace('</head>', `<style>@page { margin: ${MARGIN}pt; }</style></head>`) };
    const { uri } = await printToFileAsync({ ...US_LETTER, ...page });
    const named = new File(sharedFolder(), name);
    await new File(uri).move(named, { overwrite: true });
    return named.uri;
}
