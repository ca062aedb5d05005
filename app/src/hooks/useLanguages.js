import { useSelector } from 'react-redux';

/** The server's languages, as `{ code, name }`. Each is named in itself. */
export const useLanguages = () => useSelector((state) => state.language.items);
