import { isPassing } from '../../services/http.service';
import Spinner from '../common/Spinner';
import Failure from './Failure';

/** Renders `children(data)` of a query, or its loading or failed state. Data outlasts a dropped connection, not a refusal. */
function Loaded({ query: { currentData: data, error, isFetching, refetch }, children }) {
    if (data !== undefined && (!error || isPassing(error))) return children(data);
    return error && !isFetching ? <Failure error={error} onRetry={refetch} /> : <Spinner />;
}

export default Loaded;
