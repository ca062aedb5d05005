import { Fragment, useEffect, useEffectEvent } from 'react';
import { safeFileName } from '../../../../rules/files';
import { useOpenFile } from '../../hooks/useOpenFile';
import { preparePdfView } from '../../platform/PdfView';
import Failure from '../ui/Failure';
import { Opening } from './FileView';

/**
 * Fetches a stored file, and then renders `children(copy)`. `name`, with its ending, replaces the name that it was
 * uploaded under. `keep` marks the person's own file, which may stay on the device. `onOpen(copy)` is called once
 * its bytes are here.
 */
function WithFile({ fileId, name, keep, onOpen, children }) {
    const { copy, progress, error, retry } = useOpenFile(fileId, { keep });
    const tellOpened = useEffectEvent(() => onOpen?.(copy));
    useEffect(preparePdfView, []);
    useEffect(() => {
        if (copy) tellOpened();
    }, [copy]);
    if (error) return <Failure error={error} onRetry={retry} />;
    if (!copy) return <Opening progress={progress} />;
    return (
        <Fragment key={copy.uri}>
            {children({ ...copy, fileId, name: safeFileName(name ?? copy.name) })}
        </Fragment>
    );
}

export default WithFile;
