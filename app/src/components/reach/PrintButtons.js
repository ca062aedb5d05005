import { useState } from 'react';
import { useLanguages } from '../../hooks/useLanguages';
import { t } from '../../i18n';
import { reachUrl } from '../../services/reach.service';
import ActionButton from '../common/ActionButton';
import Labelled from '../common/Labelled';
import Text from '../common/Text';
import ArchiveButton from '../documents/ArchiveButton';
import { ask } from '../ui/dialogs';
import Pills from '../ui/Pills';

/** One choice that a printout depends on, and its download. */
function Printout({ hint, label, name, options, url, params }) {
    const [value, setValue] = useState(options[0].value);
    return (
        <>
            <Text color="label">{hint}</Text>
            <Labelled label={label}>
                <Pills {...{ label, options, value }} onChange={setValue} />
            </Labelled>
            <ArchiveButton
                icon="file-pdf"
                title={t('Download')}
                url={url}
                params={{ ...params, [name]: value }}
            />
        </>
    );
}

/** The poster of a subject, and the sign-off sheet of those who are missing in the `units` chosen. */
function PrintButtons({ subject, units }) {
    const languages = useLanguages();
    const poster = {
        hint: t('One page with a QR code that opens it in HR Hub.'),
        label: t('Language'),
        name: 'language',
        options: [
            { label: t('My language') },
            ...languages.map(({ code, name }) => ({ value: code, label: name })),
        ],
        url: reachUrl(subject, 'poster'),
    };
    const sheet = {
        hint: t('Everyone who is missing, with room to sign.'),
        label: t('A page for each'),
        name: 'by',
        options: [
            { value: 'site', label: t('Site') },
            { value: 'group', label: t('Group') },
            { value: 'department', label: t('Department') },
        ],
        url: reachUrl(subject, 'sign-off-sheet'),
        params: units,
    };
    const button = (icon, title, printout) => (
        <ActionButton
            small
            kind="tinted"
            icon={icon}
            title={title}
            onPress={() => ask(title, () => <Printout {...printout} />)}
        />
    );
    return (
        <>
            {button('qrcode', t('Poster'), poster)}
            {button('clipboard-list', t('Sign-off sheet'), sheet)}
        </>
    );
}

export default PrintButtons;
