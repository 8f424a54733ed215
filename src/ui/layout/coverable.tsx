import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const CoveredContext = createContext(false);

interface CoverableProps {
  isCovered: boolean;
  children: ReactNode;
}

/** A page that keeps its state while another takes its place. */
export function Coverable({ isCovered, children }: CoverableProps): ReactElement {
  return (
    <View style={isCovered ? styles.hidden : styles.fill}>
      <CoveredContext value={isCovered}>{children}</CoveredContext>
    </View>
  );
}

export function useIsCovered(): boolean {
  return useContext(CoveredContext);
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
