import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens a location, or returns to it when it is already in the stack. */
export function useOpenLocation(): (locationId: string | null) => void {
  const navigation = useNavigation();
  return (locationId) => navigation.navigate('LocationDetail', { locationId }, { pop: true });
}
