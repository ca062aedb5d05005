export const openSignedCopy = (navigation, { signedFileId }, { title }) =>
    navigation.navigate('File', { fileId: signedFileId, title });
