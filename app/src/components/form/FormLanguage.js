import LanguageField from '../common/LanguageField';
import { useFormField } from './useFormField';

const FormLanguage = ({ name, ...props }) => <LanguageField {...useFormField(name)} {...props} />;

export default FormLanguage;
