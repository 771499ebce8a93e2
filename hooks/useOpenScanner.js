import { useNavigation } from '@react-navigation/native';

export function useOpenScanner() {
  const navigation = useNavigation();
  return () => navigation.navigate('Scanner');
}
