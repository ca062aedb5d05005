import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
} from 'react-native-keychain';

const service = 'app.hrhub.session';

export const tokenHeaders = {};

export const loadRefreshToken = async () => (await getGenericPassword({ service })).password ?? null;

export const saveRefreshToken = (token) =>
    setGenericPassword('refresh', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });

export const forgetRefreshToken = () => resetGenericPassword({ service });
