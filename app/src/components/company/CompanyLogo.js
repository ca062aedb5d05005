import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { serverAddress } from '../../services/http.service';
import { radius } from '../../theme/tokens';
import Logo from '../ui/Logo';

/** A company's logo, `size` high and up to `widest` times as wide. Without one, or without a connection, the app's. */
function CompanyLogo({ company, size, widest = 2 }) {
    const uri = company?.logoPath && serverAddress() + company.logoPath;
    const [loaded, setLoaded] = useState(null);
    useEffect(() => {
        if (uri)
            Image.getSize(
                uri,
                (width, height) => setLoaded({ uri, ratio: width / height }),
                () => setLoaded({ uri, hasFailed: true }),
            );
    }, [uri]);
    const { ratio = 1, hasFailed } = (loaded?.uri === uri && loaded) || {};
    if (!uri || hasFailed) return <Logo size={size} />;
    const width = size * Math.min(ratio, widest);
    return <Image aria-hidden source={{ uri }} style={[styles.logo, { width, height: width / ratio }]} />;
}

const styles = StyleSheet.create({ logo: { borderRadius: radius.field / 2 } });

export default CompanyLogo;
