import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Renders every sheet above `children`, which TalkBack cannot reach while one is open. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Otherwise the change of importance would move the navigator to a new native parent.
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Wraps one open sheet. VoiceOver ignores the siblings of a modal view; Android has no such flag. */
export function SheetContainer({ children }: PropsWithChildren): ReactElement {
  const setSheetCount = useContext(SetSheetCountContext);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
