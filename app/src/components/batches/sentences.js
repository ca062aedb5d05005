import { t } from '../../i18n';

const OF_PAYSLIPS = {
    viewed: (params) =>
        t(
            '{count, plural, one {{viewed, number} of # payslip viewed} other {{viewed, number} of # payslips viewed}}',
            params,
        ),
    publish: (params) => t('{count, plural, one {Publish # payslip} other {Publish # payslips}}', params),
    published: (params) =>
        t('{count, plural, one {# payslip published} other {# payslips published}}', params),
    recall: (params) => t('{count, plural, one {Recall # payslip?} other {Recall # payslips?}}', params),
    replace: (params) => t('{count, plural, one {Replace # payslip?} other {Replace # payslips?}}', params),
    replaceOne: (params) => t('Replace {name}’s payslip?', params),
    becomes: (params) => t('{file} becomes their payslip for {title}.', params),
};

const OF_DOCUMENTS = {
    viewed: (params) =>
        t(
            '{count, plural, one {{viewed, number} of # document viewed} other {{viewed, number} of # documents viewed}}',
            params,
        ),
    publish: (params) => t('{count, plural, one {Publish # document} other {Publish # documents}}', params),
    published: (params) =>
        t('{count, plural, one {# document published} other {# documents published}}', params),
    recall: (params) => t('{count, plural, one {Recall # document?} other {Recall # documents?}}', params),
    replace: (params) => t('{count, plural, one {Replace # document?} other {Replace # documents?}}', params),
    replaceOne: (params) => t('Replace {name}’s document?', params),
    becomes: (params) => t('{file} becomes their “{title}”.', params),
};

/** The sentences that name what a kind of batch sends. */
export const sentencesOf = ({ item }) => (item === 'payslip' ? OF_PAYSLIPS : OF_DOCUMENTS);
