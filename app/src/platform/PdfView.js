import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { colors } from '../theme/tokens';

const PdfView = ({ copy, onLoad, onError }) => (
    <Pdf
        source={{ uri: copy.uri }}
        trustAllCerts={false}
        onLoadComplete={(pageCount) => onLoad({ pageCount })}
        onError={onError}
        style={styles.pages}
    />
);

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: colors.border } });

export default PdfView;
