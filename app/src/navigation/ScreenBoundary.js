import { Component, Suspense } from 'react';
import Spinner from '../components/common/Spinner';
import Failure from '../components/ui/Failure';

const FAULT = { message: 'This screen could not be shown. Check your connection and reopen HR Hub.' };

/** Shows a spinner while a screen loads, and keeps a fault in one screen from blanking the app. */
class ScreenBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    render() {
        if (this.state.hasFailed)
            return <Failure error={FAULT} onRetry={() => this.setState({ hasFailed: false })} />;
        return <Suspense fallback={<Spinner />}>{this.props.children}</Suspense>;
    }
}

export const inBoundary = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;
