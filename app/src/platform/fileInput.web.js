import { v4 as newId } from 'uuid';

export const localFileOf = (blob) => ({
    id: newId(),
    name: blob.name,
    mime: blob.type,
    size: blob.size,
    blob,
});

/** Opens the browser's file chooser with these attributes of a file input. */
export const chooseFiles = (attributes) =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), {
            type: 'file',
            hidden: true,
            ...attributes,
        });
        input.onchange = input.oncancel = () => {
            resolve([...input.files].map(localFileOf));
            input.remove();
        };
        document.body.append(input);
        input.click();
    });
