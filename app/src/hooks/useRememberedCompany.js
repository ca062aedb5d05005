import { useEffect, useState } from 'react';
import { rememberedCompany } from '../store/session';
import { useSession } from './useSession';

/** The `{ id, name }` of the company that this device last joined or signed in to, or null. */
export function useRememberedCompany() {
    const { server } = useSession();
    const [company, setCompany] = useState(null);
    useEffect(() => void rememberedCompany().then(setCompany), [server]);
    return company;
}
