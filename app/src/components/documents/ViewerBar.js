import { View } from 'react-native';
import * as z from 'zod';
import { t } from '../../i18n';
import { canShare, shareCopy } from '../../platform/saveAndShare';
import { linkTo } from '../../services/files.service';
import { themed } from '../../theme/themed';
import { column, radius, sizes, space } from '../../theme/tokens';
import { report } from '../../utils/toast';
import RoundButton from '../common/RoundButton';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import FormText from '../form/FormText';
import SchemaForm from '../form/SchemaForm';
import SubmitButton from '../form/SubmitButton';
import { ask } from '../ui/dialogs';
import { saveAndTell } from './saveAndTell';

const ZOOM_STEP = 1.25;

function askForPage(pageCount) {
    const error = t('Enter a page from 1 to {pageCount}.', { pageCount });
    const schema = z.object({
        page: z.coerce.number({ error }).int(error).min(1, error).max(pageCount, error),
    });
    return ask(t('Go to a page'), (answer) => (
        <SchemaForm schema={schema} onSubmit={({ page }) => answer(page)}>
            <FormText
                name="page"
                label={t('Page')}
                hint={t('1 to {pageCount}', { pageCount })}
                inputMode="numeric"
                autoFocus
                submits
            />
            <SubmitButton title={t('Go')} />
        </SchemaForm>
    ));
}

function PageControls({ place: { page, pageCount }, viewer }) {
    const styles = useStyles();
    async function choosePage() {
        const chosen = await askForPage(pageCount);
        if (chosen) viewer.current?.goTo(chosen);
    }
    const zoomBy = (factor) => () => viewer.current.zoomBy(factor);
    return (
        <>
            <Touchable
                label={t('Page {page} of {pageCount}. Go to a page', { page, pageCount })}
                onPress={choosePage}
                style={styles.place}
            >
                <Text variant="strong" color="label" numberOfLines={1}>
                    {t('{page} of {pageCount}', { page, pageCount })}
                </Text>
            </Touchable>
            <RoundButton bare icon="search-minus" label={t('Zoom out')} onPress={zoomBy(1 / ZOOM_STEP)} />
            <RoundButton bare icon="search-plus" label={t('Zoom in')} onPress={zoomBy(ZOOM_STEP)} />
        </>
    );
}

function explainOffline(error) {
    throw error.status === 0 ? new Error(t('Downloading and sharing need a connection.')) : error;
}

/** A copy that was opened offline may have been recalled since, so it leaves the app only once the server agrees. */
async function handOver(action, copy) {
    if (copy.isOffline) await linkTo(copy.fileId).catch(explainOffline);
    await action(copy);
}

/** Below a file: its page and zoom once it shows, and Download and Share whether it shows or not. */
function ViewerBar({ copy, place, viewer }) {
    const styles = useStyles();
    return (
        <View style={styles.bar}>
            <Stack row gap="xs" style={column}>
                {place && <PageControls place={place} viewer={viewer} />}
                <Stack row gap="sm" style={styles.end}>
                    {canShare(copy) && (
                        <RoundButton
                            icon="share-alt"
                            color="primary"
                            label={t('Share')}
                            onPress={() => report(handOver(shareCopy, copy))}
                        />
                    )}
                    <RoundButton
                        icon="download"
                        color="primary"
                        label={t('Download')}
                        onPress={() => report(handOver(saveAndTell, copy))}
                    />
                </Stack>
            </Stack>
        </View>
    );
}

const useStyles = themed(({ colors }) => ({
    bar: {
        paddingHorizontal: space.lg,
        paddingVertical: space.sm,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.card,
    },
    place: {
        flexShrink: 1,
        minHeight: sizes.touch,
        justifyContent: 'center',
        paddingHorizontal: space.md,
        borderRadius: radius.button,
        backgroundColor: colors.divider,
    },
    end: { marginStart: 'auto' },
}));

export default ViewerBar;
