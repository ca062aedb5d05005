import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DialogHost } from './components/ui/dialogs';
import ToastHost from './components/ui/ToastHost';
import UrgentCover from './components/urgent/UrgentCover';
import RootNavigator from './navigation/RootNavigator';
import { startLifecycle } from './store/lifecycle';
import { createStore } from './store/store';
import ThemeProvider from './theme/ThemeProvider';

function App() {
    const [store] = useState(createStore);
    useEffect(() => startLifecycle(store), [store]);
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <ThemeProvider>
                    <Provider store={store}>
                        <RootNavigator />
                        <DialogHost />
                        <UrgentCover />
                        <ToastHost />
                    </Provider>
                </ThemeProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });

export default App;
