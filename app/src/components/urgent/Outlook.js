import { audienceSchema } from '../../../../rules/audiences';
import { t } from '../../i18n';
import { useUrgentOutlookQuery } from '../../services/urgent.service';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { useLiveOptions } from '../reach/useLiveReach';
import MetricTile from '../ui/MetricTile';

/** How many of an audience an urgent notice would reach at once. */
function Outlook({ audience }) {
    const skip = !audienceSchema.safeParse(audience).success;
    const { currentData, isError } = useUrgentOutlookQuery(audience, { ...useLiveOptions(), skip });
    const { connected, withAddress, sendsMail } = (!isError && currentData) || {};
    return (
        <Stack gap="sm">
            <Stack row gap="sm">
                <MetricTile icon="wifi" tone="success" value={connected} caption={t('Connected now')} />
                <MetricTile
                    icon="envelope"
                    tone="info"
                    value={withAddress}
                    caption={t('Have an e-mail address')}
                />
            </Stack>
            <Text color="secondary">
                {sendsMail === false
                    ? t(
                          'Nothing wakes a closed phone, and e-mail is not set up. The others see it when they open the app.',
                      )
                    : t(
                          'Nothing wakes a closed phone. The others get an e-mail, or see it when they open the app.',
                      )}
            </Text>
            {connected === null && (
                <Text color="secondary">{t('So few people are not counted as connected.')}</Text>
            )}
        </Stack>
    );
}

export default Outlook;
