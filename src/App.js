import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ConfirmSheet from './components/common/ConfirmSheet';
import CrashGuard from './components/common/CrashGuard';
import Toasts from './components/common/Toasts';
import { PartsContext } from './context/parts';
import Doorway from './navigation/Doorway';
import { queryClient } from './services/queryCache';
import { session } from './services/session';
import { useSession } from './stores/session';
import { colors } from './theme';
import { fontFiles } from './theme/fontFiles';

/** `parts` is what the entry point hands in. `children` are drawn over the app. */
const App = ({ parts, children }) => {
  const { Root, SheetHost } = parts;
  const [hasFonts, fontFailure] = useFonts(fontFiles);
  const isReady = useSession((state) => state.isReady);

  useEffect(() => {
    session.resume(parts);
  }, [parts]);

  if (!isReady || !(hasFonts || fontFailure)) return null;
  return (
    <Root>
      <SafeAreaProvider style={{ backgroundColor: colors.border }}>
        <StatusBar style="dark" />
        <PartsContext value={parts}>
          <QueryClientProvider client={queryClient}>
            <CrashGuard>
              <SheetHost>
                <Doorway />
                <ConfirmSheet />
              </SheetHost>
            </CrashGuard>
            <Toasts />
            {children}
          </QueryClientProvider>
        </PartsContext>
      </SafeAreaProvider>
    </Root>
  );
};

export default App;
