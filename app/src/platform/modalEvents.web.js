export const ON_MODAL_GONE = 'onModalHide';
