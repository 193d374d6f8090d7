import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PAGE_MARGIN, radius, space} from '../../stylesheets/tokens';
import {themedStyles} from '../../stylesheets/use-theme';
import {Banner} from './Banner';

interface Toast {
  message: string;
  tone: 'green' | 'red';
}

const SHOWN_MS = {green: 2500, red: 7000};

const ToastContext = createContext<(toast: Toast) => void>(() => {});

export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

/** Shows the outcome of an action at the top, where no keyboard covers it. */
export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.toast, {top: insets.top + space.xs}]}>
          <Banner isAnnounced {...toast} />
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles(theme => ({
  toast: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    borderRadius: radius.control,
    boxShadow: `0 4px 16px ${theme.shadow}`,
    pointerEvents: 'none',
  },
}));
