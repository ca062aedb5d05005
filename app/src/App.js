import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { DialogHost } from './components/ui/dialogs';
import ToastHost from './components/ui/ToastHost';
import RootNavigator from './navigation/RootNavigator';
import { startLifecycle } from './store/lifecycle';
import { createStore } from './store/store';
import { paperTheme } from './theme/libraryThemes';
import { colors } from './theme/tokens';

function App() {
    const [store] = useState(createStore);
    useEffect(() => startLifecycle(store), [store]);
    return (
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider>
                <PaperProvider theme={paperTheme}>
                    <Provider store={store}>
                        <StatusBar barStyle="dark-content" />
                        <RootNavigator />
                        <DialogHost />
                        <ToastHost />
                    </Provider>
                </PaperProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden', backgroundColor: colors.page } });

export default App;
