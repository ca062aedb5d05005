import { Component, Suspense } from 'react';
import Spinner from '../components/common/Spinner';
import Failure from '../components/ui/Failure';
import { t, worded } from '../i18n';
import { reloadScreens } from '../platform/appShell';

const FAULT = worded(() => ({ message: t('This screen could not be shown. Check your connection.') }));

/** Shows a spinner while a screen loads, and keeps a fault in one screen from blanking the app. */
class ScreenBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    retry = () => {
        reloadScreens();
        this.setState({ hasFailed: false });
    };

    render() {
        if (this.state.hasFailed) return <Failure error={FAULT} onRetry={this.retry} />;
        return <Suspense fallback={<Spinner />}>{this.props.children}</Suspense>;
    }
}

export const inBoundary = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;
