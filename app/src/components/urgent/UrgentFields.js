import { isReleased } from '../../../../rules/posts';
import { t } from '../../i18n';
import FormSwitch from '../form/FormSwitch';
import Card from '../ui/Card';
import Outlook from './Outlook';

export const RollCallSwitch = () => (
    <FormSwitch
        name="rollCall"
        label={t('Roll call')}
        hint={t('Each person says whether they are safe or need help.')}
    />
);

/** The announcement form's card. What has gone out as urgent stays so, and is ended with the all-clear. */
function UrgentFields({ values, post }) {
    const sent = post && isReleased(post) ? post : {};
    if (sent.rollCall || sent.allClearAt) return null;
    return (
        <Card edge={values.urgent ? 'error' : undefined}>
            {!sent.urgent && (
                <FormSwitch
                    name="urgent"
                    label={t('Urgent')}
                    hint={t('It covers the screen until it is answered.')}
                />
            )}
            {values.urgent && <RollCallSwitch />}
            {values.urgent && <Outlook audience={values.audience} />}
        </Card>
    );
}

export default UrgentFields;
