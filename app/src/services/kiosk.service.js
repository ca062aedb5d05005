import { adoptTokens, signOut } from '../store/session';
import { defineEndpoints } from './endpoints';
import { uploadFile } from './files.service';
import { call } from './http.service';

export const { useKiosksInfiniteQuery, useRevokeKioskMutation, useKioskSearchQuery } = defineEndpoints(
    ({ read, readPages, write }) => ({
        kiosks: readPages({ query: () => ({ url: '/kiosks' }), topics: ['kiosks'] }),
        revokeKiosk: write({
            query: (id) => ({ method: 'DELETE', url: `/kiosks/${id}` }),
            topics: ['kiosks'],
        }),
        kioskSearch: read({
            query: (params) => ({ url: '/kiosk/people', params }),
            topics: [],
            keepUnusedDataFor: 0,
        }),
    }),
);

export const pairThisDevice =
    (data) =>
    async (dispatch, getState, { socket }) => {
        // An open socket would hear that the admin's sign-in has ended, and drop the reply with the new tokens.
        socket.close();
        const reply = await call({ method: 'POST', url: '/kiosks', data }).catch((error) => {
            socket.open();
            throw error;
        });
        await dispatch(adoptTokens(reply));
    };

export const leaveKiosk = (data) => async (dispatch) => {
    await call({ method: 'POST', url: '/kiosk/exit', data });
    await dispatch(signOut());
};

export async function saveKioskPhoto(person, shot, crop) {
    const { id: fileId } = await uploadFile(shot, 'photo');
    await call({ method: 'PUT', url: `/kiosk/people/${person.id}/photo`, data: { fileId, crop } });
}
