import { useNavigation } from '@react-navigation/native';
import { useSnackbar } from '../contexts/SnackbarContext.js';
import { useEntitlements } from './useEntitlements.js';
import { useTranslation } from './useTranslation.js';

/** Returns a function that opens the scanner, or Plans & scans when no scan is left. */
export function useOpenScanner() {
  const navigation = useNavigation();
  const { scansLeft } = useEntitlements();
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  return function openScanner() {
    if (scansLeft === 0) showSnackbar(t('receipts.scanner.noScansLeft'));
    navigation.navigate(scansLeft === 0 ? 'Plans' : 'Scanner');
  };
}
