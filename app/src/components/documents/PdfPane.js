import FileView from './FileView';
import WithFile from './WithFile';

/**
 * Shows a stored PDF or picture, with Download and Share for a file of any type. It takes the props of `WithFile`.
 * `onReadable` is called once a PDF's pages show, or prove to need another app.
 */
const PdfPane = ({ startPage, onReadable, ...file }) => (
    <WithFile key={file.fileId} {...file}>
        {(copy) => <FileView copy={copy} startPage={startPage} onReadable={onReadable} />}
    </WithFile>
);

export default PdfPane;
