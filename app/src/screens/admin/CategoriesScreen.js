import { StyleSheet } from 'react-native';
import { v4 as newId } from 'uuid';
import { CATEGORY_NAME_MAX, categorySchema } from '../../../../rules/documents';
import { ownCategory, standardCategories } from '../../components/documents/useCategories';
import FormText from '../../components/form/FormText';
import SchemaForm from '../../components/form/SchemaForm';
import SubmitButton from '../../components/form/SubmitButton';
import Card from '../../components/ui/Card';
import { ask, offer } from '../../components/ui/dialogs';
import Loaded from '../../components/ui/Loaded';
import MenuRow from '../../components/ui/MenuRow';
import Page from '../../components/ui/Page';
import Screen from '../../components/ui/Screen';
import { t } from '../../i18n';
import {
    useAddCategoryMutation,
    useCategoriesQuery,
    useChangeCategoryMutation,
} from '../../services/categories.service';
import { report } from '../../utils/toast';

const askName = (title, category, save) =>
    ask(title, (close) => (
        <SchemaForm
            schema={categorySchema}
            initialValues={category}
            onSubmit={(fields) => save(fields).unwrap().then(close)}
        >
            <FormText name="name" label={t('Name')} limit={CATEGORY_NAME_MAX} autoFocus submits />
            <SubmitButton title={t('Save')} />
        </SchemaForm>
    ));

function CategoriesScreen() {
    const query = useCategoriesQuery();
    const [add] = useAddCategoryMutation();
    const [change] = useChangeCategoryMutation();
    const canEdit = query.data?.can.edit;
    const manage = ({ value: id, label: name, isRetired }) =>
        offer(name, [
            {
                title: t('Rename'),
                icon: 'pen',
                run: () => askName(t('Rename {name}', { name }), { id, name }, change),
            },
            {
                title: isRetired ? t('Use again') : t('Stop using'),
                hint: t('Its documents keep it.'),
                icon: isRetired ? 'undo' : 'archive',
                run: () => report(change({ id, isRetired: !isRetired }), t('Saved')),
            },
        ]);
    const renderRow = (category, onPress) => (
        <MenuRow
            key={category.value}
            icon={category.icon}
            tone={category.isRetired ? 'neutral' : category.tone}
            title={category.plural}
            hint={category.isRetired ? t('No longer used') : undefined}
            onPress={onPress}
        />
    );
    const renderOwn = (category) => renderRow(category, canEdit ? () => manage(category) : undefined);
    const onAdd = () => askName(t('New category'), { id: newId() }, add);
    return (
        <Screen
            title={t('Document categories')}
            add={canEdit && { label: t('New category'), onPress: onAdd }}
        >
            <Page onRefresh={query.refetch} style={styles.page}>
                <Loaded query={query}>
                    {({ items }) => (
                        <Card flush>
                            {standardCategories().map((category) => renderRow(category))}
                            {items.map(ownCategory).map(renderOwn)}
                        </Card>
                    )}
                </Loaded>
            </Page>
        </Screen>
    );
}

const styles = StyleSheet.create({ page: { paddingBottom: 88 } });

export default CategoriesScreen;
