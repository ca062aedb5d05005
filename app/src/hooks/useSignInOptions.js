import { useEffect, useState } from 'react';
import { readPublic } from '../services/http.service';
import { useSession } from './useSession';

/** The server's `{ needsCompany, resetsByMail }`. Until it has answered, neither is set. */
export function useSignInOptions() {
    const { server } = useSession();
    const [options, setOptions] = useState({});
    useEffect(() => void (server && readPublic('/auth/options').then(setOptions, () => {})), [server]);
    return options;
}
