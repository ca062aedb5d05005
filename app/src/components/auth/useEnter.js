import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { enterThrough } from '../../store/session';
import Strip from '../ui/Strip';
import FactorField from './FactorField';

/** `enter(body)` signs in through `url`. Once the server has asked for a second factor, `factorField` is its field. */
export function useEnter(url) {
    const dispatch = useDispatch();
    const [question, setQuestion] = useState(null);
    async function enter(body) {
        try {
            await dispatch(enterThrough(url, body));
        } catch (error) {
            if (error.code !== 'second_factor_needed' || question) throw error;
            setQuestion(error.message);
            // An error with no message leaves the form as it is.
            throw new Error('', { cause: error });
        }
    }
    const factorField = question && (
        <>
            <Strip icon="shield-alt" text={question} />
            <FactorField autoFocus />
        </>
    );
    return { enter, factorField };
}
