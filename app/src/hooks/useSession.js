import { useSelector } from 'react-redux';

/** `{ status, server, employee, notice }`. The employee has their `company`. */
export const useSession = () => useSelector((state) => state.session);
