// In a browser the refresh token is an HttpOnly cookie that no script sees, so there is nothing to keep.
export const tokenHeaders = { 'x-token-mode': 'cookie' };

export const loadRefreshToken = async () => null;

export const saveRefreshToken = async () => {};

export const forgetRefreshToken = async () => {};
