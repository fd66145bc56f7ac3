import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** The signed-in member's data. Sign-out clears it. */
export const memberStorage = createAsyncStorage('member');

/** Settings of this installation, which outlast a sign-out. */
export const installationStorage = createAsyncStorage('installation');
