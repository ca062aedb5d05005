import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { apiTokenSchema } from '../../../../rules/accounts';
import { TOKEN_PERMISSIONS } from '../../../../rules/permissions';
import ShownOnce from '../../components/auth/ShownOnce';
import ActionButton from '../../components/common/ActionButton';
import FormChoice from '../../components/form/FormChoice';
import FormScreen from '../../components/form/FormScreen';
import FormText from '../../components/form/FormText';
import Card from '../../components/ui/Card';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import Strip from '../../components/ui/Strip';
import TitledGroup from '../../components/ui/TitledGroup';
import { tokenRightLabel } from '../../config/labels';
import { t } from '../../i18n';
import { refetch } from '../../services/endpoints';
import { makeApiToken } from '../../services/signIns.service';

function NewApiTokenScreen({ navigation }) {
    const dispatch = useDispatch();
    const [made, setMade] = useState(null);
    async function make(fields) {
        setMade(await makeApiToken(fields));
        dispatch(refetch(['apiTokens']));
    }
    if (made)
        return (
            <Screen title={t('New API token')}>
                <Page>
                    <TitledGroup title={made.name} icon="key" tone="violet">
                        <Strip tone="warning" text={t('Copy it now: it is not shown again.')} />
                        <ShownOnce text={made.token} testID="api-token" />
                    </TitledGroup>
                    <ActionButton title={t('Done')} onPress={navigation.goBack} />
                </Page>
            </Screen>
        );
    return (
        <FormScreen
            title={t('New API token')}
            submit={t('Create token')}
            schema={apiTokenSchema}
            initialValues={{ permissions: [] }}
            onSubmit={make}
        >
            <Card>
                <FormText
                    name="name"
                    label={t('Name')}
                    hint={t('The audit log shows what it does under this name.')}
                />
                <FormChoice
                    multiple
                    name="permissions"
                    label={t('Rights')}
                    options={TOKEN_PERMISSIONS.map((value) => ({ value, label: tokenRightLabel(value) }))}
                    hint={t('For the whole company. It works while you are an admin.')}
                />
            </Card>
        </FormScreen>
    );
}

export default NewApiTokenScreen;
