import { chooseFiles } from './fileInput.web';

const ACCEPT = {
    pdf: '.pdf',
    zip: '.zip',
    image: 'image/*,.heic',
    table: '.csv,.tsv,.txt,.xlsx',
    word: '.docx',
};

export const pickFiles = ({ kinds, multiple = false }) =>
    chooseFiles({ accept: kinds.map((kind) => ACCEPT[kind]).join(), multiple });
