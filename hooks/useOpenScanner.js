import { useNavigation } from '@react-navigation/native';
import { useEntitlements } from './useEntitlements.js';

/** Returns a function that opens the scanner, or Plans & scans when no scan is left. */
export function useOpenScanner() {
  const navigation = useNavigation();
  const { scansLeft } = useEntitlements();
  return () => navigation.navigate(scansLeft === 0 ? 'Plans' : 'Scanner');
}
