import type { Services } from '@downlane/mobile/src/services/types';
import { TextInput } from 'react-native';
import { openInBrowser } from './database';
import { DateInput } from './DateInput';
import { files, share } from './files';
import { photos } from './photos';

/** The phone's services, with a stand-in for each that has no browser half. */
export function browserServices(phone: Services): Services {
    // The bottom sheet's text field calls this on blur, and react-native-web has it only under an older name.
    Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

    // Opening starts at once, while the app's own code is still loading.
    const opening = openInBrowser(phone.openDatabase);
    return {
        ...phone,
        openDatabase: () => opening,
        photos,
        files,
        share,
        printToFile: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
        DayChooser: DateInput,
        applyTheme: () => {},
        tick: () => {},
    };
}
