import { useState } from 'react';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import { pickMedia } from '../../platform/pickMedia';
import { useChangeCompanyMutation } from '../../services/company.service';
import { uploadFile } from '../../services/files.service';
import { toastError } from '../../utils/toast';
import ActionButton from '../common/ActionButton';
import Labelled from '../common/Labelled';
import Stack from '../common/Stack';
import { withPermissionHelp } from '../media/permissionHelp';
import CompanyLogo from './CompanyLogo';

/** Shows the logo, and replaces or removes it at once. */
function LogoField() {
    const { company } = useSession().employee;
    const [changeCompany] = useChangeCompanyMutation();
    const [isBusy, setBusy] = useState(false);
    const save = (logoFileId) => changeCompany({ logoFileId }).unwrap();
    async function replace() {
        const [picked] = (await withPermissionHelp(pickMedia())) ?? [];
        if (!picked) return;
        setBusy(true);
        await save((await uploadFile(picked, 'photo')).id);
    }
    return (
        <Labelled label={t('Logo')} hint={t('It shows on sign-in, in the app, in e-mails and on PDFs.')}>
            <Stack row wrap>
                <CompanyLogo company={company} size={56} />
                <ActionButton
                    small
                    kind="tinted"
                    icon="image"
                    title={t('Choose a logo')}
                    busy={isBusy}
                    onPress={() =>
                        replace()
                            .catch(toastError)
                            .finally(() => setBusy(false))
                    }
                />
                {company.logoPath && (
                    <ActionButton
                        small
                        kind="plain"
                        tone="error"
                        title={t('Remove')}
                        onPress={() => save(null).catch(toastError)}
                    />
                )}
            </Stack>
        </Labelled>
    );
}

export default LogoField;
