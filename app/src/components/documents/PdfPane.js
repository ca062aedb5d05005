import { useCallback, useState } from 'react';
import { counted } from '../../../../rules/text';
import { useOpenFile } from '../../hooks/useOpenFile';
import PdfView from '../../platform/PdfView';
import Text from '../common/Text';
import Failure from '../ui/Failure';
import Page from '../ui/Page';
import ProgressBar from '../ui/ProgressBar';

function PdfPane({ fileId }) {
    const { copy, progress, error, retry } = useOpenFile(fileId);
    const [{ pageCount, fault }, setShown] = useState({});
    const onError = useCallback(() => setShown({ fault: new Error('This PDF cannot be displayed.') }), []);
    if (error || fault) return <Failure error={error ?? fault} onRetry={error && retry} />;
    if (!copy)
        return (
            <Page>
                <ProgressBar label="Loading" value={progress} />
            </Page>
        );
    return (
        <>
            <PdfView copy={copy} onLoad={setShown} onError={onError} />
            {pageCount && (
                <Text variant="caption" color="secondary" center>
                    {counted(pageCount, 'page')}
                </Text>
            )}
        </>
    );
}

export default PdfPane;
